import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { terminateConnections } from '../databases.ts';
import { startTestServer } from '../testServer.ts';

const DAKOTA_PATH = '/bus-arrivals?stop=81189';
const TILE_PATH = '/tiles/10/807/508.mvt';
const UPSTREAM_PATH = '/datamall/v3/BusArrival';

/** Runs the production entry point on the database and simulator of `server`. */
async function spawnServerProcess({ databaseUrl, simulator }) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env: { ...simulator.environment, DATABASE_URL: databaseUrl, PORT: '0', LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  for await (const line of createInterface(child.stdout)) {
    const { port } = JSON.parse(line);
    if (port) return { child, url: `http://127.0.0.1:${port}` };
  }
  throw new Error('The server exited before it logged its port');
}

describe('a failing upstream', () => {
  it.each(['hang', 'quota', 'garbage'])(
    'still gives a bus answer under fault %s',
    async (fault) => {
      const { ask, simulator } = await startTestServer();
      simulator.state.fault = fault;

      expect((await ask('30 at 81189')).cards).toMatchObject([
        { payload: { feedStatus: 'unavailable' } },
      ]);
    },
  );
});

describe('lost database connections', () => {
  it('fail no question in flight', async () => {
    const { http, databaseUrl, services } = await startTestServer();
    const requests = services.busNetwork.stops.map(({ code }) =>
      http.get(`/bus-arrivals?stop=${code}`),
    );
    const [responses] = await Promise.all([
      Promise.all(requests),
      terminateConnections(databaseUrl),
    ]);

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
  });

  it('are replaced', async () => {
    const { http, databaseUrl } = await startTestServer();
    await terminateConnections(databaseUrl);

    await expect.poll(async () => (await http.get(TILE_PATH)).status).toBe(200);
  });
});

describe('two instances on one database', () => {
  it('share a cached feed', async () => {
    const first = await startTestServer();
    const second = await startTestServer({ databaseUrl: first.databaseUrl });
    const { body: expected } = await first.http.get(DAKOTA_PATH);

    expect((await second.http.get(DAKOTA_PATH)).body).toEqual(expected);
    expect(second.simulator.state.requestCounts.size).toBe(0);
  });
});

describe('SIGTERM', () => {
  it('lets a request in flight finish before the process exits', async () => {
    const server = await startTestServer();
    const { child, url } = await spawnServerProcess(server);
    const { state } = server.simulator;
    state.fault = 'hang';
    const responding = fetch(url + DAKOTA_PATH);
    await vi.waitUntil(() => state.requestCounts.has(UPSTREAM_PATH), 30_000);

    child.kill('SIGTERM');
    const [response, [exitCode]] = await Promise.all([responding, once(child, 'exit')]);

    expect({ status: response.status, exitCode }).toEqual({ status: 200, exitCode: 0 });
  });
});
