import { setImmediate as flushWrites } from 'node:timers/promises';

import { buildMessage } from '../../../test/builders/chat';
import { buildRouteAnswer, buildTrainOption } from '../../../test/builders/journey';
import { buildSavedPlaces } from '../../../test/builders/saved';
import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import { resetStores } from '../../../test/resetStores';
import { useBookmarkStore } from '../bookmarkStore';
import { appendMessage, clearMessages, useChatStore } from '../chatStore';
import { saveDraft, useDraftStore } from '../draftStore';
import { persistStores, useStorageFailureStore } from '../persistence';
import { allocatePlaceholder, usePlaceStore } from '../placeStore';
import { useSettingsStore } from '../settingsStore';
import releasedValues from './formatVersion1.json';

let stopPersisting;

afterEach(() => stopPersisting());

/** Loads the stores from `storage`, as a new process does. */
async function loadStores(storage) {
  await flushWrites();
  stopPersisting?.();
  resetStores();
  stopPersisting = await persistStores(storage);
}

async function loadValues(valuesByKey) {
  const storage = createFakeStorage();
  for (const [key, value] of Object.entries(valuesByKey)) {
    await storage.setItem(key, JSON.stringify(value));
  }
  await loadStores(storage);
}

async function appendMessages(messages) {
  for (const message of messages) {
    appendMessage(message);
    await flushWrites();
  }
}

/** Builds three options whose polylines are as long as those of a cross-island journey. */
function buildLargeRouteCard() {
  const option = buildTrainOption();
  const legs = option.legs.map((leg) => ({ ...leg, polyline: '_p~iF'.repeat(120) }));
  return buildRouteAnswer({ options: Array(3).fill({ ...option, legs }) }).cards[0];
}

// Users' phones hold this format, so a failure here calls for a migration, not a new fixture.
it('loads every field that release 1.0.0 stored', async () => {
  await loadValues(releasedValues);

  expect({
    'sampai/v1/settings': useSettingsStore.getState(),
    'sampai/v1/draft': useDraftStore.getState(),
    'sampai/v1/bookmarks': useBookmarkStore.getState(),
    'sampai/v1/places': usePlaceStore.getState(),
    'sampai/v1/messages/0': useChatStore.getState().messages,
  }).toMatchObject(releasedValues);
});

it("keeps the last 2,000 route answers through a restart under Android's limits", async () => {
  const storage = createFakeStorage();
  const cards = [buildLargeRouteCard()];
  const messages = Array.from({ length: 2030 }, () => buildMessage({ cards }));
  await loadStores(storage);

  await appendMessages(messages);
  await loadStores(storage);

  const loadedMessages = useChatStore.getState().messages;
  expect(JSON.stringify(loadedMessages).length).toBeGreaterThan(12_000_000);
  expect(loadedMessages.map(({ id }) => id)).toEqual(messages.slice(30).map(({ id }) => id));
  expect(loadedMessages.at(-1)).toEqual(messages.at(-1));
});

it('keeps the places and their placeholders when the stored counter is invalid', async () => {
  const places = buildSavedPlaces('Home', 'Office');

  await loadValues({ 'sampai/v1/places': { places, placeholderCount: null } });

  expect(usePlaceStore.getState().places).toEqual(places);
  expect(allocatePlaceholder()).toBe('{2}');
});

describe('with full storage', () => {
  /** A database of 1 MB holds two of these. */
  const LARGE_TEXT = 'x'.repeat(400_000);

  async function fillStorage() {
    const storage = createFakeStorage(1);
    await loadStores(storage);
    await appendMessages([buildMessage({ text: LARGE_TEXT }), buildMessage({ text: LARGE_TEXT })]);
    return storage;
  }

  it('reports a failed append and keeps the stored messages', async () => {
    const storage = await fillStorage();

    await appendMessages([buildMessage({ text: LARGE_TEXT })]);
    expect(useStorageFailureStore.getState().messages.kind).toBe('write');

    await loadStores(storage);
    expect(useChatStore.getState().messages).toHaveLength(2);
  });

  it('saves a failed write of another store once the chat is cleared', async () => {
    const storage = await fillStorage();
    saveDraft(LARGE_TEXT);
    await flushWrites();

    clearMessages();
    await loadStores(storage);

    expect(useDraftStore.getState().text).toHaveLength(LARGE_TEXT.length);
  });
});
