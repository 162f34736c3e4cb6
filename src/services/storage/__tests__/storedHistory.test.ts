import { array, assert, asyncProperty, constantFrom } from 'fast-check';

import { buildMessage } from '../../../../test/builders/chat';
import { createFakeStorage } from '../../../../test/fakes/fakeStorage';
import { createStoredHistory } from '../storedHistory';

const FIRST_PAGE_KEY = 'sampai/v1/messages/0';
const THIRD_PAGE_KEY = 'sampai/v1/messages/2';

function buildMessages(count) {
  return Array.from({ length: count }, () => buildMessage());
}

async function openHistory(storage) {
  const history = createStoredHistory(storage);
  const messages = (await history.read())?.messages ?? [];
  return { messages, write: (nextMessages) => history.write({ messages: nextMessages }) };
}

async function createStorageWith(messages) {
  const storage = createFakeStorage();
  await (await openHistory(storage)).write(messages);
  return storage;
}

async function readMessages(storage) {
  return (await openHistory(storage)).messages;
}

it('writes only the last page for an append', async () => {
  const storage = await createStorageWith(buildMessages(50));
  const { messages, write } = await openHistory(storage);
  const setItem = jest.spyOn(storage, 'setItem');

  await write([...messages, buildMessage()]);

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([THIRD_PAGE_KEY]);
});

it('keeps every page of large messages readable on Android', async () => {
  const messages = Array.from({ length: 20 }, () => buildMessage({ text: '站'.repeat(50_000) }));

  const storage = await createStorageWith(messages);

  expect(await readMessages(storage)).toHaveLength(20);
});

it.each(['{"truncated', '{}', 'null'])('reads the other pages when one is %s', async (json) => {
  const messages = buildMessages(50);
  const storage = await createStorageWith(messages);

  await storage.setItem(FIRST_PAGE_KEY, json);

  expect(await readMessages(storage)).toEqual(messages.slice(20));
});

it('drops only the invalid message of a page', async () => {
  const validMessage = buildMessage();

  const storage = await createStorageWith([buildMessage({ cards: [null] }), validMessage]);

  expect(await readMessages(storage)).toEqual([validMessage]);
});

it('does not overwrite a page whose read failed', async () => {
  const messages = buildMessages(50);
  const storage = await createStorageWith(messages);
  const getItem = (key) =>
    key === THIRD_PAGE_KEY ? Promise.reject(new Error('I/O error')) : storage.getItem(key);
  const history = await openHistory({ ...storage, getItem });
  const newMessage = buildMessage();

  await history.write([...history.messages, newMessage]);

  expect(await readMessages(storage)).toEqual([...messages, newMessage]);
});

it('saves the messages of a failed write with the next write', async () => {
  const storage = createFakeStorage();
  const { write } = await openHistory(storage);
  const messages = buildMessages(21);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk is full'));

  await expect(write(messages.slice(0, 20))).rejects.toThrow('Disk is full');
  await write(messages);

  expect(await readMessages(storage)).toEqual(messages);
});

it.each([0, 2000])('removes a corrupt page once the chat has %d messages', async (count) => {
  const storage = createFakeStorage();
  await storage.setItem(FIRST_PAGE_KEY, '{');

  await (await openHistory(storage)).write(buildMessages(count));

  expect(await storage.getItem(FIRST_PAGE_KEY)).toBeNull();
});

it('reads back the result of any sequence of changes', async () => {
  const change = constantFrom(
    (messages) => [...messages, ...buildMessages(1)],
    (messages) => [...messages, ...buildMessages(19)],
    (messages) => messages.slice(7),
    (messages) => messages.slice(0, -1),
    (messages) => messages.filter((_, index) => index !== 10),
    () => [],
  );

  await assert(
    asyncProperty(array(change, { maxLength: 20, size: 'max' }), async (changes) => {
      const storage = createFakeStorage();
      let { messages, write } = await openHistory(storage);
      for (const applyChange of changes) {
        messages = applyChange(messages);
        await write(messages);
      }
      expect(await readMessages(storage)).toEqual(messages);
    }),
    { seed: 1 },
  );
});
