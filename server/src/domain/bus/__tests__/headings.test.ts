import { describe, expect, it } from 'vitest';
import { buildTestBusNetwork } from '../../../../test/builders/bus.ts';
import { getDestinationName } from '../headings.ts';

function listDestinationNames(pattern) {
  return buildTestBusNetwork([pattern]).patterns[0].calls.slice(0, -1).map(getDestinationName);
}

describe('getDestinationName', () => {
  it('names a loop without a published name by its farthest road', () => {
    const names = listDestinationNames({ stopCodes: ['10001', '20001', '30001', '10001'] });

    expect(names).toEqual(['Road 30001', 'Road 30001', 'Stop 10001']);
  });

  it('names each loop of a route that passes its terminus midway', () => {
    const stopCodes = ['10001', '20001', '10001', '30001', '10001'];
    const names = listDestinationNames({ stopCodes, loopName: 'Road 20001' });

    expect(names).toEqual(['Road 20001', 'Stop 10001', 'Road 30001', 'Stop 10001']);
  });
});
