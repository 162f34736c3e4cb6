import { screen, within } from '@testing-library/react-native';

import { ApiError } from '../src/lib/apiError';
import { askQuestion, openCard, pressButton, typeText } from '../test/actions';
import {
  buildBusAnswer,
  buildBusArrivalsResponse,
  buildEstimate,
  buildStopService,
} from '../test/builders/arrivals';
import { seedBookmarks } from '../test/builders/saved';
import { advanceTime, setOnline } from '../test/device';
import { createFakeLocator } from '../test/fakes/fakeLocator';
import { renderApp, restartApp } from '../test/render';
import { getIsoTime } from '../test/time';

function renderWithArrivals(arrivals = () => buildBusArrivalsResponse(), adapters = {}) {
  return renderApp({
    responses: { '/ask': buildBusAnswer(), '/bus-arrivals': arrivals },
    adapters,
  });
}

async function openSavedTab(...bookmarks) {
  seedBookmarks(...bookmarks);
  await renderWithArrivals();
  await pressButton('Saved');
}

async function deleteBookmark(label) {
  await pressButton(`Options for ${label}`);
  await pressButton('Delete');
}

function listLabels() {
  return screen.queryAllByText(/^Stop [A-Z]$/).map(({ props }) => props.children);
}

function buildStops(letters) {
  return [...letters].map((letter, index) => ({
    label: `Stop ${letter}`,
    stopCode: `1000${index}`,
    lat: 1.3 + index / 100,
  }));
}

it('acceptance check 9: a starred service is listed under Saved after a restart', async () => {
  const { storage } = await renderWithArrivals();
  await askQuestion('30 at 81189');
  await openCard('busArrival');

  await pressButton('Bookmark bus 30');
  await restartApp(storage);
  await pressButton('Saved');

  expect(screen.getByRole('button', { name: '81189' })).toHaveTextContent(
    '30Dakota Stn Exit B/Blk 6081189',
  );
});

describe('star', () => {
  it('deletes an existing bookmark', async () => {
    seedBookmarks({});
    await renderWithArrivals();
    await askQuestion('30 at 81189');

    await pressButton('Bookmark bus 30');

    expect(screen.getByRole('button', { name: 'Bookmark bus 30' })).not.toBeSelected();
    expect(screen.getByText('Deleted “To work”')).toBeOnTheScreen();
  });

  it('refuses a 51st bookmark', async () => {
    seedBookmarks(...Array.from({ length: 50 }, (_, index) => ({ serviceNo: `${index}A` })));
    await renderWithArrivals();
    await askQuestion('30 at 81189');

    await pressButton('Bookmark bus 30');

    expect(screen.getByRole('button', { name: 'Bookmark bus 30' })).not.toBeSelected();
    expect(screen.getByText(/You have 50 bookmarks/)).toBeOnTheScreen();
  });
});

describe('Saved tab', () => {
  it('restores a deleted bookmark at its index within 5 s', async () => {
    await openSavedTab(...buildStops('ABC'));

    await deleteBookmark('Stop B');
    expect(listLabels()).toEqual(['Stop A', 'Stop C']);

    await advanceTime(4800);
    await pressButton('Undo');
    expect(listLabels()).toEqual(['Stop A', 'Stop B', 'Stop C']);
  });

  it('times out the undo of each deletion after its own 5 s', async () => {
    await openSavedTab(...buildStops('AB'));
    await deleteBookmark('Stop A');
    await advanceTime(3000);
    await deleteBookmark('Stop B');

    await advanceTime(1800);

    expect(screen.getByText(/^Deleted/)).toHaveTextContent('Deleted “Stop B”');
  });

  it('reorders bookmarks', async () => {
    await openSavedTab(...buildStops('ABC'));

    await pressButton('Reorder');
    await pressButton('Move Stop C up');
    await pressButton('Move Stop A down');

    expect(listLabels()).toEqual(['Stop C', 'Stop A', 'Stop B']);
  });
});

describe('bookmark editor', () => {
  async function editLabel(text) {
    await openSavedTab(...buildStops('AB'));
    await pressButton('Options for Stop A');
    await pressButton('Rename');
    await typeText('Label', text);
  }

  async function addService(...bookmarks) {
    await openSavedTab(...bookmarks);
    await pressButton('Add bookmark');
    await typeText('Bus stop', '81189');
    await pressButton(/Exit B/);
    await pressButton('30');
    await typeText('Label', 'Stop N');
    await pressButton('Save');
  }

  it('renames a bookmark in place', async () => {
    await editLabel(' Stop Z ');

    await pressButton('Save');

    expect(listLabels()).toEqual(['Stop Z', 'Stop B']);
  });

  it('rejects a label of 31 characters', async () => {
    await editLabel('x'.repeat(31));

    await pressButton('Save');

    expect(screen.getByText('Keep it within 30 characters.')).toBeOnTheScreen();
  });

  it('discards a change only after confirmation', async () => {
    await editLabel('Stop Z');

    await pressButton('Back');
    await pressButton('Discard');

    expect(listLabels()).toEqual(['Stop A', 'Stop B']);
  });

  it('adds a service of a searched stop', async () => {
    await addService();

    expect(screen.getByRole('button', { name: 'Stop N' })).toHaveTextContent(/^30.*81189$/);
  });

  it('rejects a duplicate', async () => {
    await addService({});

    expect(screen.getByText("You've already bookmarked this.")).toBeOnTheScreen();
  });
});

describe('commute board', () => {
  const getTile = () => within(screen.getByTestId('commute-board')).getByRole('button');

  it('shows the next buses at launch', async () => {
    seedBookmarks({});

    await renderWithArrivals(
      buildBusArrivalsResponse({ next: [buildEstimate(3.5), buildEstimate(11.5)] }),
    );

    expect(getTile()).toHaveTextContent('To work303 minthen 11');
  });

  it('shows the soonest services of a whole stop', async () => {
    seedBookmarks({ serviceNo: undefined });
    const serviceNos = ['10', '16', '30'];

    await renderWithArrivals(
      buildBusArrivalsResponse({
        services: serviceNos.map((serviceNo) => buildStopService({ serviceNo })),
        next: serviceNos.map((serviceNo, index) => buildEstimate(6.5 - index, { serviceNo })),
      }),
    );

    expect(getTile()).toHaveAccessibleName('To work, Bus 30, 4 minutes, Bus 16, 5 minutes');
  });

  it.each([
    ['granted', 'EDCB'],
    ['undetermined', 'ABCD'],
  ])('with permission=%s, lists the stops %s', async (permission, expectedLetters) => {
    seedBookmarks(...buildStops('ABCDE'));
    const locator = createFakeLocator({ lat: 1.4, lng: 103.8889 }, permission);

    await renderWithArrivals(undefined, { locator });

    expect(listLabels()).toEqual([...expectedLetters].map((letter) => `Stop ${letter}`));
  });

  it('refreshes every 20 s only while Chat is focused', async () => {
    seedBookmarks({});
    const { api } = await renderWithArrivals();

    await advanceTime(20_000);
    await pressButton('Settings');
    await advanceTime(60_000);

    expect(api.listRequests('/bus-arrivals')).toHaveLength(2);
  });

  it('shows clock times and their age after going offline', async () => {
    seedBookmarks({});
    await renderWithArrivals();

    await setOnline(false);
    await advanceTime(300_000);

    expect(getTile()).toHaveTextContent('To work3008:13as of 08:10');
  });

  it('gives the first bus of a service that is not operating', async () => {
    seedBookmarks({});
    const service = buildStopService({ status: 'notOperating', nextFirstBusIso: getIsoTime(60) });

    await renderWithArrivals(buildBusArrivalsResponse({ services: [service], next: [] }));

    expect(getTile()).toHaveTextContent(/Not in operation First bus 09:10$/);
  });

  it.each([
    ['server', 'No live times'],
    ['notFound', 'No longer served'],
  ])('reports a failure of kind=%s', async (kind, expectedNote) => {
    seedBookmarks({});

    await renderWithArrivals(new ApiError(kind, 'GET /bus-arrivals failed'));

    expect(getTile()).toHaveAccessibleName(`To work, ${expectedNote}`);
  });
});
