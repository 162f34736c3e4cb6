import { describe, expect, it } from 'vitest';
import { buildTestBusNetwork } from '../../../../test/builders/bus.ts';
import { findOppositeStop } from '../oppositeStop.ts';

describe('BusNetwork', () => {
  it('links stops in sequence order when the sequence has gaps', () => {
    const network = buildTestBusNetwork([
      { stopCodes: ['30001', '10001', '20001'], stopSequences: [21, 2, 19] },
    ]);

    expect(network.patterns[0].calls.map(({ stop }) => stop.code)).toEqual([
      '10001',
      '20001',
      '30001',
    ]);
  });

  it('matches a service suffix in any case', () => {
    const network = buildTestBusNetwork(
      ['14', '14e'].map((serviceNo) => ({ serviceNo, stopCodes: ['10001'] })),
    );

    expect(network.findServiceNo('14E')).toBe('14e');
  });

  it('lists the services of a stop in natural order', () => {
    const network = buildTestBusNetwork(
      ['100', '14e', '2', '14'].map((serviceNo) => ({ serviceNo, stopCodes: ['10001'] })),
    );

    expect(network.listServiceNos('10001')).toEqual(['2', '14', '14e', '100']);
  });

  it('joins the berths of a service that has two', () => {
    const berths = ['B7', 'B5'].map((berth) => ({ stop_code: '10001', service_no: '14', berth }));
    const network = buildTestBusNetwork([{ stopCodes: ['10001'] }], { berths });

    expect(network.findBerth('10001', '14')).toBe('B5/B7');
  });
});

describe('findOppositeStop', () => {
  it('finds the stop of the same pair across the road', () => {
    const network = buildTestBusNetwork([{ stopCodes: ['81181', '81189'] }], {
      stops: { 81189: { lng: 103.8003 } },
    });

    expect(findOppositeStop(network, network.findStop('81181')).code).toBe('81189');
  });

  it('ignores a paired code that is a long walk away', () => {
    const network = buildTestBusNetwork([{ stopCodes: ['81181', '81189'] }]);

    expect(findOppositeStop(network, network.findStop('81181'))).toBeUndefined();
  });
});
