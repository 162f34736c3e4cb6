import { describe, expect, it } from 'vitest';
import { listLineStatuses } from '../lineStatuses.ts';

function buildSegment(lineCode, stationCodes, overrides) {
  return {
    lineCode,
    stationCodes,
    direction: 'Both',
    hasFreeBus: false,
    hasFreeShuttle: false,
    ...overrides,
  };
}

function listStatuses(alerts) {
  return listLineStatuses({ hasDisruption: false, segments: [], messages: [], ...alerts });
}

function getStatus(line, alerts) {
  return listStatuses(alerts).find((lineStatus) => lineStatus.line === line);
}

function getAbnormalStates(alerts) {
  const statuses = listStatuses(alerts).filter(({ status }) => status !== 'normal');
  return Object.fromEntries(statuses.map(({ line, status }) => [line, status]));
}

describe('a message without a segment', () => {
  it.each([
    ['08:10-CCL-Minor delay between Dakota and Bishan stations.', { CCL: 'delayed' }],
    ['8.10am: EWL - Please add additional 10 minutes of travel time.', { EWL: 'delayed' }],
    ['0810hrs: PWL - Journeys take longer than normal.', { PGLRT: 'delayed' }],
    ['08:10-SK-Minor delay. No train services on the inner loop.', { SKLRT: 'delayed' }],
    ['8.10am: TEL - Trains are progressively returning to normal.', { TEL: 'delayed' }],
    ['8.10am: TEL - Fault cleared, please expect an additional 5 minutes.', { TEL: 'delayed' }],
    ['8.10am: BPLRT - Train service is not available at all stations.', { BPLRT: 'disrupted' }],
    ['8.10am: DTL - Train service has not yet resumed.', { DTL: 'disrupted' }],
    ['8.10am: NSL - Service has resumed after an earlier disruption.', {}],
    ['8.10am: NSL - Trains are delayed. Take the Circle Line to avoid delays.', { NSL: 'delayed' }],
    [
      '8.10am: SPLRT - Punggol LRT has resumed. There is no service in Sengkang LRT.',
      { SKLRT: 'disrupted' },
    ],
    [
      '8.10am: NEL - Trains are delayed. Punggol LRT service is not available.',
      { NEL: 'delayed', PGLRT: 'disrupted' },
    ],
    [
      '0810hrs: EWL - Expect delays. 0810hrs: NSL - No train service.',
      { EWL: 'delayed', NSL: 'disrupted' },
    ],
    ['Bus service 30 is diverted for Circle Line works, so expect delays.', {}],
  ])('reads "%s"', (message, expectedStates) => {
    expect(getAbnormalStates({ messages: [message] })).toEqual(expectedStates);
  });

  it.each([
    '05:00-EWL-Planned Service Adjustment. No train services between Bedok and Simei stations.',
    'From 2 to 5 March, there will be no train service on the East-West Line.',
  ])('treats "%s" as a notice', (message) => {
    expect(getStatus('EWL', { messages: [message] })).toMatchObject({
      status: 'normal',
      notices: [message],
    });
  });

  it.each([
    ['TEL', 'between Orchard Boulevard and Great World stations', 'TE13 TE14 TE15'],
    ['NEL', 'from Hougang to Sengkan', 'NE14 NE15 NE16'],
    ['CCL', 'between Bayfront and Nicoll Highway', 'CC34 CC4 CC5'],
    ['EWL', 'between Bedok and Expo', 'EW5 EW4 CG1'],
    ['SKLRT', 'between Compassvale and Ranggung', 'SE1 SE2 SE3 SE4 SE5'],
  ])('finds the %s stations %s', (line, phrase, expectedCodes) => {
    const { affectedStations } = getStatus(line, {
      messages: [`08:10-${line}-Minor delay ${phrase}.`],
    });

    expect(affectedStations.map(({ code }) => code).join(' ')).toBe(expectedCodes);
  });

  it('reads the direction, the delay and the free buses', () => {
    const message =
      '8.10am: NSL - Expect an additional 20 minutes from Khatib to Yishun towards Jurong East. Free regular and bridging buses run between Bishan and Kranji.';

    expect(getStatus('NSL', { messages: [message] })).toMatchObject({
      affectedStations: [{ name: 'Khatib' }, { name: 'Yishun' }],
      towards: { name: 'Jurong East' },
      delayMin: 20,
      hasFreeBus: true,
      hasFreeShuttle: true,
    });
  });

  it.each(['9.00am: CCL - Fault cleared.', '0900hrs: All train services have resumed.'])(
    'is superseded by the newer "%s"',
    (newerMessage) => {
      expect(
        getAbnormalStates({ messages: [newerMessage, '8.10am: CCL - No train service.'] }),
      ).toEqual({});
    },
  );

  it('is not superseded by a newer notice', () => {
    const messages = ['09:00-CCL-Planned early closure tonight.', '08:10-CCL-Minor delay.'];

    expect(getAbnormalStates({ messages })).toEqual({ CCL: 'delayed' });
  });
});

describe('a segment', () => {
  it('disrupts only its own line, before any message arrives', () => {
    const segments = [buildSegment('STL', ['STC', 'SE1'])];

    expect(getAbnormalStates({ hasDisruption: true, segments })).toEqual({ SKLRT: 'disrupted' });
  });

  it('is attributed by its stations when the line code is not recognized', () => {
    const segments = [buildSegment('XYZ', ['PE1', 'PE2'])];

    expect(getAbnormalStates({ hasDisruption: true, segments })).toEqual({ PGLRT: 'disrupted' });
  });

  it('marks recovery when it has no stations, although the old message remains', () => {
    const alerts = {
      segments: [buildSegment('NEL', [], { hasFreeBus: true })],
      messages: ['0810hrs: NEL - No train service.'],
    };

    expect(getStatus('NEL', alerts)).toMatchObject({
      status: 'normal',
      message: null,
      hasFreeBus: true,
    });
  });

  it('does not hide a minor delay that outlasts the recovery', () => {
    const alerts = { segments: [buildSegment('NEL', [])], messages: ['09:00-NEL-Minor delay.'] };

    expect(getAbnormalStates(alerts)).toEqual({ NEL: 'delayed' });
  });
});

it('calls no line normal during a disruption that names no line', () => {
  expect(new Set(listStatuses({ hasDisruption: true }).map(({ status }) => status))).toEqual(
    new Set(['unknown']),
  );
});
