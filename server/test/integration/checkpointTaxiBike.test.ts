import { decode } from 'jpeg-js';
import { describe, expect, it } from 'vitest';
import { runWithPool } from '../../src/db/pool.ts';
import { setUpColdFeedServer } from '../coldFeedServer.ts';
import { silentLogger } from '../testDoubles.ts';

const DAKOTA = { name: 'Dakota', lat: 1.30837, lng: 103.88861 };

const { askQuery, clock, databaseUrl, editUpstreamBody, getIsoTime, http, simulator } =
  await setUpColdFeedServer();

async function listStoredKeys(prefix) {
  const { rows } = await runWithPool(databaseUrl, silentLogger, (pool) =>
    pool.query('SELECT key FROM feed_responses WHERE starts_with(key, $1)', [prefix]),
  );
  return rows.map(({ key }) => key);
}

describe('a checkpoint question', () => {
  it('compares both approaches when it names neither', async () => {
    clock.setTime(getIsoTime('18:00'));

    expect((await askQuery({ intent: 'checkpoint' })).text).toContain(
      'jammed on the BKE into Woodlands and slow on the AYE into Tuas.',
    );
  });

  it("lists one checkpoint's cameras and only the incidents near it", async () => {
    const { cards } = await askQuery({ intent: 'checkpoint', checkpoint: 'woodlands' });

    expect(cards[0].payload.checkpoints).toMatchObject([
      {
        cameraIds: ['2701', '2702', '2704'],
        incidents: [{ kind: 'roadwork', message: expect.stringMatching(/^Road Works/) }],
      },
    ]);
  });
});

describe('GET /cameras/{cameraId}', () => {
  it('returns a JPEG', async () => {
    const { body } = await http.get('/cameras/2701').expect('Content-Type', 'image/jpeg');

    expect(decode(body).width).toBe(640);
  });

  it('caches the image in memory only', async () => {
    await http.get('/cameras/4703').expect(200);
    await http.get('/cameras/4703').expect(200);

    expect(simulator.state.requestCounts.get('/camera-images/tuas/4703')).toBe(1);
    expect(await listStoredKeys('camera')).toEqual([]);
  });

  it('rejects an unknown id or a URL without an upstream request', async () => {
    await http.get('/cameras/4798').expect(400);
    await http.get(`/cameras/${encodeURIComponent(simulator.url)}`).expect(400);

    expect(simulator.state.requestCounts.size).toBe(0);
  });

  it('responds with 503 when the link returns something other than a JPEG', async () => {
    simulator.state.bodyOverrides.set('/camera-images/woodlands/2702', { error: 'AccessDenied' });

    expect((await http.get('/cameras/2702')).status).toBe(503);
  });
});

describe('a taxi question', () => {
  it('gives the nearest stand and counts the vacant taxis within 1 km', async () => {
    await editUpstreamBody('/datamall/Taxi-Availability', (body) => {
      body.value = [1.309, 1.316, 1.32].map((Latitude) => ({ Latitude, Longitude: DAKOTA.lng }));
    });

    expect((await askQuery({ intent: 'taxi', near: DAKOTA })).text).toBe(
      'The nearest taxi stand is 79 m from Dakota: Dakota MRT Station, Old Airport Rd. There are 2 vacant taxis within 1 km.',
    );
  });

  it('lists the stands while the availability feed is down', async () => {
    simulator.state.fault = 'down';

    expect((await askQuery({ intent: 'taxi', near: DAKOTA })).cards[0].payload).toMatchObject({
      vacantTaxiCount: null,
      stands: [
        { kind: 'stand', isBarrierFree: true },
        { kind: 'stop', isBarrierFree: false },
        { name: 'Parkway Parade' },
      ],
    });
  });
});

describe('a bicycle parking question', () => {
  it("stores a grid cell, which nearby positions share, in place of the user's position", async () => {
    await askQuery({ intent: 'bike', near: DAKOTA });
    await askQuery({ intent: 'bike', near: { ...DAKOTA, lat: 1.3071 } });

    expect(simulator.state.requestCounts.get('/datamall/v3/BicycleParking')).toBe(1);
    expect(await listStoredKeys('bicycleParking:1.30')).toEqual(['bicycleParking:1.308,103.888']);
  });
});

describe.each(['taxi', 'bike'])('a %s question', (intent) => {
  it('asks for a location when it has none', async () => {
    expect((await askQuery({ intent })).clarification).toEqual({ kind: 'location' });
  });

  it('says so when nothing is nearby', async () => {
    const near = { name: 'Pulau Tekong', lat: 1.41, lng: 104.05 };

    expect(await askQuery({ intent, near })).toMatchObject({
      text: expect.stringContaining('within'),
      cards: [],
    });
  });
});

it.each(['weather', 'air', 'taxi', 'bike'])(
  'declines intent=%s for a place abroad',
  async (intent) => {
    const { text } = await askQuery({ intent, near: { name: 'London', lat: 51.5, lng: 0 } });

    expect(text).toContain('I only cover Singapore');
  },
);
