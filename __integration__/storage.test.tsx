import { screen } from '@testing-library/react-native';

import { appendMessage } from '../src/stores/chatStore';
import { askQuestion, pressButton } from '../test/actions';
import { buildBusAnswer, buildBusArrivalCard } from '../test/builders/arrivals';
import { buildMessage } from '../test/builders/chat';
import { createFakeStorage } from '../test/fakes/fakeStorage';
import { renderApp, restartApp } from '../test/render';

const BOOKMARKS_KEY = 'sampai/v1/bookmarks';

async function renderWithBookmark(storage = createFakeStorage()) {
  await renderApp({ responses: { '/ask': buildBusAnswer() }, adapters: { storage } });
  await askQuestion('30 at 81189');
  await pressButton('Bookmark bus 30');
  return storage;
}

it('keeps the chat when the bookmarks are corrupt', async () => {
  const storage = await renderWithBookmark();

  await storage.setItem(BOOKMARKS_KEY, '{"bookmarks":[');
  await restartApp(storage);

  expect(screen.getByTestId('card-busArrival')).toBeOnTheScreen();
});

it('reports a failed read and overwrites nothing after it', async () => {
  const storage = await renderWithBookmark();
  const storedValues = new Map(storage.values);
  const rejectRead = () => Promise.reject(new Error('I/O error'));

  await restartApp(
    { ...storage, getItem: rejectRead, getAllKeys: rejectRead },
    { responses: { '/ask': buildBusAnswer({ stopCode: '81181' }) } },
  );
  await askQuestion('30 at 81181');
  await pressButton('Bookmark bus 30');

  expect(screen.getByText(/Couldn't open your saved data/)).toBeOnTheScreen();
  expect(storage.values).toEqual(storedValues);
});

it('reports a failed write until a retry saves everything', async () => {
  const storage = createFakeStorage();
  const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk is full'));
  await renderWithBookmark(storage);
  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();

  setItem.mockRestore();
  await pressButton('Retry');

  expect(screen.queryByText(/Couldn't save/)).not.toBeOnTheScreen();
  expect(await storage.getItem(BOOKMARKS_KEY)).toContain('81189');
});

it('shows the rest of the chat when a stored card cannot be rendered', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  appendMessage(buildMessage({ cards: [{ ...buildBusArrivalCard(), payload: {} }] }));
  appendMessage(buildMessage({ text: 'A later answer' }));

  await renderApp();
  logError.mockRestore();

  expect(screen.getByText(/This answer can't be shown/)).toBeOnTheScreen();
  expect(screen.getByText('A later answer')).toBeOnTheScreen();
});
