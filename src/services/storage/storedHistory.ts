import { chatMessageSchema, MAX_MESSAGE_COUNT, type ChatMessage } from '../../lib/chatMessage';
import type { KeyValueStorage } from './keyValueStorage';
import { updatePages, type MessagePage } from './messagePages';
import { createListSchema, getStorageKey, parseJson, type StoredValue } from './storedValue';

const PAGE_KEY_PREFIX = getStorageKey('messages/');

const pageSchema = createListSchema(chatMessageSchema);

function getPageKey(index: number): string {
  return `${PAGE_KEY_PREFIX}${index}`;
}

async function listPageIndexes(storage: KeyValueStorage): Promise<number[]> {
  return (await storage.getAllKeys())
    .filter((key) => key.startsWith(PAGE_KEY_PREFIX))
    .map((key) => Number(key.slice(PAGE_KEY_PREFIX.length)))
    .sort((left, right) => left - right);
}

async function readPage(storage: KeyValueStorage, index: number): Promise<MessagePage> {
  const json = await storage.getItem(getPageKey(index)).catch(() => null);
  return { index, messages: parseJson(pageSchema, json) };
}

/** Stores the chat as one key per page, and writes only the pages that changed. */
export function createStoredHistory(
  storage: KeyValueStorage,
): StoredValue<{ messages: ChatMessage[] }> {
  const storedPages = new Map<number, MessagePage>();

  return {
    async read() {
      const indexes = await listPageIndexes(storage);
      const pages = await Promise.all(indexes.map((index) => readPage(storage, index)));
      for (const page of pages) storedPages.set(page.index, page);

      const messages = pages.flatMap((page) => page.messages ?? []).slice(-MAX_MESSAGE_COUNT);
      return messages.length > 0 ? { messages } : undefined;
    },

    async write({ messages }) {
      const nextPages = updatePages([...storedPages.values()], messages);
      const nextIndexes = new Set(nextPages.map(({ index }) => index));

      // Removal comes first, because it frees space in a full database.
      for (const index of [...storedPages.keys()].filter((index) => !nextIndexes.has(index))) {
        await storage.removeItem(getPageKey(index));
        storedPages.delete(index);
      }
      for (const page of nextPages.filter((page) => page !== storedPages.get(page.index))) {
        await storage.setItem(getPageKey(page.index), JSON.stringify(page.messages));
        storedPages.set(page.index, page);
      }
    },
  };
}
