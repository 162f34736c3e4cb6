import { getAnswerLanguage } from '../language';

it.each([
  ['auto', '30 dakota', 'en'],
  ['auto', 'café near me 🚌', 'en'],
  ['auto', 'bus 30 几时到', 'zh'],
  ['auto', '環線', 'zh'],
  ['en', '环线正常吗', 'en'],
  ['zh', '30 dakota', 'zh'],
])('with setting=%s answers "%s" in %s', (setting, questionText, expected) => {
  expect(getAnswerLanguage(setting, questionText)).toBe(expected);
});
