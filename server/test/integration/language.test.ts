import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { answerQuestion } from '../../src/answers/answerQuestion.ts';
import { CONCEPT_TERMS } from '../../src/nlu/vocabulary/concepts.ts';
import { splitPhrases } from '../../src/nlu/vocabulary/phrases.ts';
import { SLOT_TERMS } from '../../src/nlu/vocabulary/slotTerms.ts';
import { askResponseSchema } from '../../src/schemas/ask.ts';
import { startSharedTestServer } from '../testServer.ts';

const { ask, askQuery, services, close } = await startSharedTestServer();
afterAll(close);

describe('answers', () => {
  it('acceptance check 3: a Chinese question gets a Chinese reply', async () => {
    expect(await ask('环线正常吗？', { lang: 'zh' })).toMatchObject({
      lang: 'zh',
      text: expect.stringMatching(/^环线\P{Script=Latin}+$/u),
      cards: [{ type: 'trainStatus' }],
    });
  });

  it('gives each bus service of a question its own card', async () => {
    expect((await ask('30 and 14 at bedok int')).cards).toMatchObject([
      { payload: { serviceNo: '30' } },
      { payload: { serviceNo: '14' } },
    ]);
  });

  it('starts by saying what it cannot answer', async () => {
    expect((await ask('next train at bedok')).text).toMatch(/^I don’t have live train arrivals/);
  });

  it.each([
    ['is 14 double decker at bedok int', 'en', /^The next bus 14 is a /],
    ['got seat on the next 14 at bedok int', 'en', /^The next bus 14 (has|is nearly full)/],
    ['勿洛转换站14号轮椅可以上吗', 'zh', /^下一班 14 号巴士.*轮椅/],
    ['how often is bus 14 at bedok int', 'en', /^Bus 14 is scheduled about every/],
    ['where does bus 14 go', 'en', /^Bus 14 runs between Bedok Int and .*Where are you/],
    ['14号巴士去哪里', 'zh', /^14 号巴士往返 Bedok Int/],
    ['does 30 go to dakota', 'en', /^Yes, bus 30 goes to Dakota.*Which stop/],
    ['30号去兀兰吗', 'zh', /^30 号巴士不到兀兰/],
  ])('starts with what "%s" asks', async (text, lang, pattern) => {
    expect((await ask(text, { lang })).text).toMatch(pattern);
  });

  it('names the default that a vague place resolves to', async () => {
    expect((await ask('bedok to changi')).text).toContain('Changi Airport');
  });

  it.each([
    ['en', 'help'],
    ['en', 'what is the capital of france'],
    ['zh', '帮助'],
    ['zh', '法国的首都是哪里'],
  ])('gives working examples in %s for "%s"', async (lang, text) => {
    const examples = (await ask(text, { lang })).text.match(/(?<=“)[^”]+/g);
    const responses = await Promise.all(examples.map((example) => ask(example, { lang })));

    expect(responses.map(({ cards, clarification }) => cards[0] ?? clarification)).toMatchObject([
      { kind: 'picker' },
      { type: 'route' },
      { type: expect.any(String) },
    ]);
  });
});

describe('clarifications', () => {
  it('answers a picker option without another picker', async () => {
    const { query } = (await ask('30 dakota')).clarification.options[1];

    expect((await askQuery(query)).cards).toMatchObject([
      { payload: { stopCode: query.stopCode } },
    ]);
  });

  it('acceptance check 5: "office to bedok" asks the user to save "office"', async () => {
    const { clarification } = await ask('office to bedok');

    expect(clarification).toEqual({ kind: 'savedPlace', name: 'office' });
  });

  it.each([
    ['chicken rice near me', 'places'],
    ['how to go bugis', 'route'],
    ['bus 14', 'busArrival'],
    ['last train', 'station'],
  ])('completes "%s" with a bare area name', async (text, cardType) => {
    const { clarification, query } = await ask(text);
    const { cards } = await ask('bedok', { previousQuery: query });

    expect(clarification).toEqual({ kind: 'location' });
    expect(cards).toMatchObject([{ type: cardType }]);
  });
});

describe('rude input', () => {
  it.each([
    ['you stupid toaster', 'rude'],
    ['stupid toaster, 14 at bedok int', 'busArrival'],
    ['what is near bedok, stupid toaster', 'places'],
  ])('repeats nothing of "%s"', async (text, intent) => {
    const response = await ask(text);

    expect(response.query.intent).toBe(intent);
    expect(response.text).not.toMatch(/stupid|toaster/);
  });
});

describe('any text of up to 500 characters', () => {
  const phraseLists = [...Object.values(CONCEPT_TERMS), ...SLOT_TERMS.map((terms) => terms[2])];
  const term = fc.oneof(...phraseLists.map((phrases) => fc.constantFrom(...splitPhrases(phrases))));
  // prettier-ignore
  const entity = fc.constantFrom(
    'bedok', 'dakota stn', 'vivo', '勿洛', 'blk', 'to', 'from', 'at', '{0}', '{7}', '30', '81189',
    '560123', '24:59', 'tomorrow', 'laksa', ',',
  );
  const word = fc.oneof(term, entity, entity, fc.nat(3000).map(String), fc.string());
  const sentence = fc
    .tuple(fc.array(word, { maxLength: 12 }), fc.constantFrom(' ', ''), fc.constantFrom(1, 1, 20))
    .map(([words, separator, count]) => `${words.join(separator)} `.repeat(count).slice(0, 500));

  it.each([
    ['arbitrary characters', fc.string({ unit: 'binary', maxLength: 500, size: 'max' }), 40],
    ['ASCII characters', fc.string({ maxLength: 500, size: 'max' }), 40],
    ['long unknown names', fc.stringMatching(/^bedok to [a-z]{250,490}$/), 20],
    ['shuffled vocabulary', sentence, 200],
  ])('gets a valid response: %s', async (_description, text, numRuns) => {
    const savedPlaces = [{ placeholder: '{0}', lat: 1.35, lng: 103.85 }];
    const answer = (fields) => answerQuestion({ lang: 'en', savedPlaces, ...fields }, services);

    await fc.assert(
      fc.asyncProperty(text, text, async (firstText, secondText) => {
        const { query } = askResponseSchema.parse(await answer({ text: firstText }));
        askResponseSchema.parse(await answer({ text: secondText, previousQuery: query }));
      }),
      { seed: 1, numRuns },
    );
  });
});
