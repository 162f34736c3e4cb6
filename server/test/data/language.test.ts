import { afterAll, describe, expect, it } from 'vitest';
import { STATIONS } from '../../src/domain/rail/stations.ts';
import { langSchema } from '../../src/schemas/common.ts';
import { listMismatches, listQuestionFiles, readLabelledQuestions } from '../labelledQuestions.ts';
import { sampleStopQuestions } from '../stopQuestions.ts';
import { startSharedTestServer } from '../testServer.ts';

const { ask, services, close } = await startSharedTestServer();
afterAll(close);

function expectAccuracy(label, failures, totalCount, minPercent) {
  const percent = 100 * (1 - failures.length / totalCount);
  console.log(`${label}: ${percent.toFixed(2)}% of ${totalCount}`);

  expect(percent, failures.join('\n')).toBeGreaterThanOrEqual(minPercent);
}

describe.each(listQuestionFiles())('%s', (fileName) => {
  const allQuestions = readLabelledQuestions(fileName);

  it.each(langSchema.options)('has the right intent and slots in %s', async (lang) => {
    const questions = allQuestions.filter(({ expected }) => expected.lang === lang);
    const failures = [];
    for (const question of questions) {
      const { text, location } = question;
      const mismatches = listMismatches(question, await ask(text, { lang, location }));
      if (mismatches.length > 0) failures.push(`${text}: ${mismatches.join()}`);
    }

    expectAccuracy(`${fileName} ${lang}`, failures, questions.length, 98);
  });
});

describe('"<service> <stop name>"', () => {
  const questions = sampleStopQuestions(services.busNetwork, 2000, 'test');

  it.each([
    ['published', 99.5],
    ['spelledOut', 98],
    ['mistyped', 98],
  ])('resolves or offers the stop by its %s name', (spelling, minPercent) => {
    const failures = [];
    for (const { serviceNo, stop, names } of questions) {
      const text = `${serviceNo} ${names[spelling]}`;
      const { query, stops } = services.interpreter.interpret(text, {});
      const isFound =
        query.intent === 'busArrival' &&
        query.serviceNo === serviceNo &&
        (query.stopCode === stop.code || stops?.includes(stop));
      if (!isFound) failures.push(text);
    }

    expectAccuracy(spelling, failures, questions.length, minPercent);
  });
});

describe('every station, by English name, Chinese name and code', () => {
  it.each([
    ['last train from $', 'station'],
    ['$站挤吗', 'station'],
    ['fare from $ to kovan', 'from'],
    ['高文到$', 'to'],
  ])('resolves in "%s"', (template, slot) => {
    const failures = STATIONS.flatMap(({ name, nameZh, codes }) =>
      [name, nameZh, ...codes].filter((spelling) => {
        const { query } = services.interpreter.interpret(template.replace('$', spelling), {});
        return query[slot]?.name !== name;
      }),
    );

    expect(failures).toEqual([]);
  });
});
