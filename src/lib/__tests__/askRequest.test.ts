import { buildMessage } from '../../../test/builders/chat';
import { buildSavedPlaces } from '../../../test/builders/saved';
import { bindName, findPreviousQuery } from '../askRequest';

it.each([
  ['office', 'post office to office', 'post office to {0}'],
  ['mum', 'minimum fare mum to bugis', 'minimum fare {0} to bugis'],
  ['gym', 'jialat Gym to bugis', 'jialat {0} to bugis'],
])('binds the name "%s" in "%s"', (name, text, expectedText) => {
  const [place] = buildSavedPlaces('Another name');

  expect(bindName({ text, lang: 'en' }, name, place).text).toBe(expectedText);
});

describe('findPreviousQuery', () => {
  const query = { intent: 'route' };

  it('skips small talk', () => {
    const messages = [buildMessage({ query }), buildMessage({ query: { intent: 'thanks' } })];

    expect(findPreviousQuery(messages, [], Date.now())).toEqual(query);
  });

  it('finds none after a failed request', () => {
    const failedQuestion = { text: 'by bus?', lang: 'en' };
    const messages = [buildMessage({ query }), buildMessage({ failedQuestion })];

    expect(findPreviousQuery(messages, [], Date.now())).toBeUndefined();
  });
});
