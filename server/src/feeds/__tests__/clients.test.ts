import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTestClock } from '../../../test/testDoubles.ts';
import { startHttpServer } from '../../lib/httpServer.ts';
import { DataGovSgClient } from '../dataGovSg/client.ts';
import { DataMallClient } from '../dataMall/client.ts';
import { fetchBytes } from '../upstream.ts';

const BODY = '{"code":0,"data":"reading"}';

async function startUpstream() {
  const requests = [];
  const { port, close } = await startHttpServer(
    (request, response) => {
      requests.push(request);
      response.end(BODY);
    },
    { port: 0, host: '127.0.0.1' },
  );
  onTestFinished(close);
  return { url: `http://127.0.0.1:${port}`, requests };
}

function repeatRequest(count, sendRequest) {
  return Promise.allSettled(Array.from({ length: count }, sendRequest));
}

describe('DataGovSgClient', () => {
  it('sends five real-time requests in each 10 s', async () => {
    const { url, requests } = await startUpstream();
    const clock = createTestClock();
    const client = new DataGovSgClient(url, undefined, clock);
    const requestCounts = [];
    for (const delayMs of [0, 9999, 1]) {
      clock.advance(delayMs);
      await repeatRequest(8, () => client.fetchRealTimeData('psi'));
      requestCounts.push(requests.length);
    }

    expect(requestCounts).toEqual([5, 5, 10]);
  });

  it('sends the optional key', async () => {
    const { url, requests } = await startUpstream();
    await new DataGovSgClient(url, 'test-key', createTestClock()).fetchRealTimeData('psi');

    expect(requests[0].headers['x-api-key']).toBe('test-key');
  });
});

describe('DataMallClient', () => {
  it('sends only bus arrival and train alert requests after the hourly share of the others', async () => {
    const fetchMock = vi
      .spyOn(globalThis, 'fetch')
      .mockImplementation(async () => new Response(BODY));
    onTestFinished(() => fetchMock.mockRestore());
    const client = new DataMallClient('http://datamall.test', 'test-key', createTestClock());
    await repeatRequest(1500, () => client.fetchBody('TrafficIncidents'));

    await expect(client.fetchBody('EstTravelTimes')).rejects.toThrow('reserved');
    await expect(client.fetchBody('v3/BusArrival')).resolves.toEqual(JSON.parse(BODY));
    await expect(client.fetchBody('TrainServiceAlerts')).resolves.toEqual(JSON.parse(BODY));
  });
});

describe('fetchBytes', () => {
  it('rejects a body longer than maxByteCount', async () => {
    const { url } = await startUpstream();

    await expect(fetchBytes(new URL(url), { maxByteCount: 10 })).rejects.toThrow(
      'exceeded 10 bytes',
    );
  });
});
