import { describe, expect, it } from 'vitest';
import { buildTestLanguage } from '../../../test/builders/language.ts';
import { INTENT_CUES } from '../vocabulary/cues/intentCues.ts';

const { parse } = buildTestLanguage();

describe.each(Object.entries(INTENT_CUES))('the cues of %s', (intent, cues) => {
  it.each(cues)('decides $example by its own cue', ({ example, weight }) => {
    expect(parse(example)).toMatchObject({ intent, cueWeight: weight, cueExample: example });
  });
});
