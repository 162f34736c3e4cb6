import { screen } from '@testing-library/react-native';

import type { AnswerCard } from '../src/lib/apiSchema.generated';
import type { Language } from '../src/lib/language';
import { askQuestion } from './actions';
import { buildAnswer } from './builders/chat';
import type { FakeApi } from './fakes/fakeApi';
import { renderApp } from './render';

/** Renders the app and asks a question that the server answers with `card`. */
export async function askForCard(
  card: AnswerCard,
  lang: Language = 'en',
  text = 'a question',
): Promise<{ api: FakeApi; cardElement: typeof screen.root }> {
  const { api } = await renderApp({ responses: { '/ask': buildAnswer({ cards: [card], lang }) } });
  await askQuestion(text);
  return { api, cardElement: screen.getByTestId(`card-${card.type}`) };
}
