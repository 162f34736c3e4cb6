import { MAX_MESSAGE_COUNT, type ChatMessage } from '../../lib/chatMessage';

const MAX_PAGE_MESSAGE_COUNT = 20;
/** Android writes a value over 2 MB but cannot read it, and a character takes up to 3 bytes. */
const MAX_PAGE_JSON_LENGTH = 600_000;

export interface MessagePage {
  index: number;
  /** Undefined when the page is corrupt or its read failed. Such a page is never written. */
  messages: ChatMessage[] | undefined;
}

function retainMessages(page: MessagePage, retainedMessages: Set<ChatMessage>): MessagePage {
  const messages = page.messages?.filter((message) => retainedMessages.has(message));
  return messages?.length === page.messages?.length ? page : { ...page, messages };
}

function fitsInPage(messages: ChatMessage[]): boolean {
  return (
    messages.length <= MAX_PAGE_MESSAGE_COUNT &&
    JSON.stringify(messages).length <= MAX_PAGE_JSON_LENGTH
  );
}

function appendToPages(pages: MessagePage[], message: ChatMessage): MessagePage[] {
  const { index = -1, messages } = pages.at(-1) ?? {};
  return messages && fitsInPage([...messages, message])
    ? [...pages.slice(0, -1), { index, messages: [...messages, message] }]
    : [...pages, { index: index + 1, messages: [message] }];
}

/**
 * Returns the pages that hold `messages`, oldest first. An unchanged page keeps its identity.
 * An unreadable page remains until the chat is cleared or a full history is newer than it.
 */
export function updatePages(pages: MessagePage[], messages: ChatMessage[]): MessagePage[] {
  if (messages.length === 0) return [];

  const storedMessages = new Set(pages.flatMap((page) => page.messages ?? []));
  const retainedMessages = new Set(messages);
  const nextPages = messages
    .filter((message) => !storedMessages.has(message))
    .reduce(
      appendToPages,
      pages.map((page) => retainMessages(page, retainedMessages)),
    )
    .filter((page) => page.messages?.length !== 0);

  if (messages.length < MAX_MESSAGE_COUNT) return nextPages;
  return nextPages.slice(nextPages.findIndex((page) => page.messages));
}
