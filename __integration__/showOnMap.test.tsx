import { screen } from '@testing-library/react-native';

import { askQuestion, openCard, pressButton } from '../test/actions';
import { buildDrive, buildDriveAnswer } from '../test/builders/driving';
import { buildRouteAnswer } from '../test/builders/journey';
import { buildNearbyPlace, buildPlacesAnswer } from '../test/builders/places';
import { getLastScene, openMap, renderAppWithMap, sendPageEvent } from '../test/mapActions';

const PLACES = [
  buildNearbyPlace({ name: 'Tian Tian' }),
  buildNearbyPlace({ name: '<b>Boon "Tong" Kee</b>', lat: 1.33 }),
];

async function showOnMap(answer) {
  const api = await renderAppWithMap({ responses: { '/ask': answer } });
  await askQuestion('a question');
  await openCard(answer.cards[0].type);
  await openMap('Show on map');
  return api;
}

describe('"Show on map"', () => {
  it('numbers the places, and passes their names as data', async () => {
    await showOnMap(buildPlacesAnswer({ places: PLACES }));

    expect(getLastScene().pins).toMatchObject([
      { badge: '1', label: PLACES[0].name },
      { badge: '2', label: PLACES[1].name },
    ]);
  });

  it('moves the camera to a tapped place and selects its tile', async () => {
    await showOnMap(buildPlacesAnswer({ places: PLACES }));

    await sendPageEvent({ type: 'pinPressed', id: getLastScene().pins[1].id });

    expect(getLastScene().camera.points).toMatchObject([{ lat: 1.33 }]);
    expect(screen.getByRole('button', { name: /Boon/ })).toBeSelected();
  });

  it('opens the arrivals of a tapped place that is a bus stop', async () => {
    const places = [buildNearbyPlace({ category: 'busStop', stopCode: '81189' })];
    const api = await showOnMap(buildPlacesAnswer({ category: 'busStop', places }));

    await sendPageEvent({ type: 'pinPressed', id: getLastScene().pins[0].id });

    expect(api.listRequests('/bus-arrivals')).toMatchObject([{ params: { stop: '81189' } }]);
  });

  it('draws a drive with its destination and car parks', async () => {
    const drive = buildDrive();
    await showOnMap(buildDriveAnswer(drive));

    expect(getLastScene()).toMatchObject({
      paths: [{ kind: 'road', polyline: drive.polyline }],
      pins: [
        { kind: 'destination', label: 'VivoCity' },
        { kind: 'place', label: 'VivoCity P2', badge: '1' },
      ],
    });
  });

  it('moves the camera to a tapped leg, and back to the route at a second tap', async () => {
    await showOnMap(buildRouteAnswer());

    await pressButton(/To Paya Lebar/);
    expect(getLastScene().camera.polylines).toHaveLength(1);

    await pressButton(/To Paya Lebar/);
    expect(getLastScene().camera.polylines).toHaveLength(3);
  });

  it('returns to the nearby stops when the panel is closed', async () => {
    await showOnMap(buildDriveAnswer(buildDrive()));

    await pressButton('Close');

    expect(getLastScene()).toMatchObject({ paths: [], pins: [{ kind: 'stop' }] });
  });
});
