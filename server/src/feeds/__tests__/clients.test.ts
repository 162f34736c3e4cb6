import { describe, expect, it, onTestFinished } from 'vitest';
import { createTestClock } from '../../../test/testDoubles.ts';
import { startHttpServer } from '../../lib/httpServer.ts';
import { DataGovSgClient } from '../dataGovSg/client.ts';
import { DataMallClient } from '../dataMall/client.ts';
import { fetchBytes } from '../upstream.ts';

const BODY = '{"code":0,"data":"reading"}';
const { signal } = new AbortController();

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
      await repeatRequest(8, () => client.fetchRealTimeData('psi', signal));
      requestCounts.push(requests.length);
    }

    expect(requestCounts).toEqual([5, 5, 10]);
  });

  it('sends the optional key', async () => {
    const { url, requests } = await startUpstream();
    await new DataGovSgClient(url, 'test-key').fetchRealTimeData('psi', signal);

    expect(requests[0].headers['x-api-key']).toBe('test-key');
  });
});

describe('DataMallClient', () => {
  it('sends only bus arrival requests once the other feeds have used their hourly share', async () => {
    const { url } = await startUpstream();
    const client = new DataMallClient(url, 'test-key', createTestClock());
    await repeatRequest(1500, () => client.fetchBody('TrafficIncidents', AbortSignal.abort()));

    await expect(client.fetchBody('EstTravelTimes', signal)).rejects.toThrow('reserved');
    await expect(client.fetchBody('v3/BusArrival', signal)).resolves.toEqual(JSON.parse(BODY));
  });
});

describe('fetchBytes', () => {
  it('rejects a body longer than maxByteCount', async () => {
    const { url } = await startUpstream();

    await expect(fetchBytes(new URL(url), {}, signal, 10)).rejects.toThrow('exceeded 10 bytes');
  });
});
