import { lightColors, lineColors } from '../../../theme';
import { listRoutePaths } from '../routeContent';

const JOURNEY = [
  { mode: 'walk', from: 'Home', to: 'Blk 1' },
  { mode: 'bus', line: '30', from: 'Blk 1', to: 'Dakota Stn' },
  { mode: 'walk', from: 'Dakota Stn', to: 'Dakota' },
  { mode: 'mrt', line: 'CCL', from: 'Dakota', to: 'Bayfront' },
  { mode: 'walk', from: 'Bayfront', to: 'Gardens by the Bay' },
];

function listPaths(legs) {
  return listRoutePaths(legs, lightColors, ({ line }, isTransfer) =>
    isTransfer ? `Change to ${line}` : `Take ${line}`,
  );
}

function listPinLabels(legs) {
  return listPaths(legs)
    .flatMap(({ startPin, endPin }) => [startPin, endPin])
    .flatMap((pin) => (pin ? `${pin.kind}: ${pin.label}` : []));
}

describe('listRoutePaths', () => {
  it('draws each leg by its mode, and a train in the color of its line', () => {
    const paths = listPaths(JOURNEY);

    expect(paths.map(({ kind }) => kind)).toEqual(['walk', 'road', 'walk', 'rail', 'walk']);
    expect(paths[3].color).toBe(lineColors.CCL.background);
  });

  it('marks the two ends, the boarding point, the transfer and the alighting point', () => {
    expect(listPinLabels(JOURNEY)).toEqual([
      'endpoint: Home',
      'boarding: Take 30',
      'boarding: Change to CCL',
      'endpoint: Bayfront',
      'destination: Gardens by the Bay',
    ]);
  });

  it('puts one pin at each end of a journey between stations', () => {
    expect(listPinLabels([JOURNEY[3]])).toEqual(['boarding: Take CCL', 'destination: Bayfront']);
  });
});
