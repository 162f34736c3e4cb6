import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import express, { Router, type Request } from 'express';
import {
  HAWKER_CENTRES_DATASET_ID,
  HOLIDAYS_DATASET_ID,
} from '../../src/importer/download/downloadData.ts';
import { getDataMallPage } from './dataMallPaging.ts';

const PAGED_FILE_NAMES = {
  BusStops: 'bus-stops.json',
  BusServices: 'bus-services.json',
  BusRoutes: 'bus-routes.json',
};

const DATASET_FILE_NAMES = {
  [HOLIDAYS_DATASET_ID]: 'public-holidays.csv',
  [HAWKER_CENTRES_DATASET_ID]: 'hawker-centres.geojson',
};

function getFileUrl(request: Request, fileName: string): string {
  return `http://${request.host}/files/${fileName}`;
}

/** Publishes the files of `dataDirectory` in the way that their real publishers do. */
export function createDownloadsRouter(dataDirectory: string): Router {
  const router = Router();

  async function readRows(fileName: string): Promise<unknown[]> {
    return JSON.parse(await readFile(join(dataDirectory, fileName), 'utf8')) as unknown[];
  }

  for (const [path, fileName] of Object.entries(PAGED_FILE_NAMES)) {
    router.get(`/datamall/${path}`, async (request, response) => {
      response.json(getDataMallPage(request, await readRows(fileName)));
    });
  }
  router.get('/datamall/TaxiStands', async (_request, response) => {
    response.json({ value: await readRows('taxi-stands.json') });
  });
  router.get('/datamall/GTFSScheduleTrain', (request, response) => {
    response.json({ value: [{ link: getFileUrl(request, 'train-gtfs.zip') }] });
  });
  for (const [datasetId, fileName] of Object.entries(DATASET_FILE_NAMES)) {
    const path = `/datagovsg/v1/public/api/datasets/${datasetId}/poll-download`;
    router.get(path, (request, response) => {
      const data = { status: 'DOWNLOAD_SUCCESS', url: getFileUrl(request, fileName) };
      response.status(201).json({ code: 0, data });
    });
  }
  router.get('/basemap/:build.pmtiles', (_request, response) => {
    response.sendFile('basemap.pmtiles', { root: dataDirectory });
  });
  return router.use('/files', express.static(dataDirectory));
}
