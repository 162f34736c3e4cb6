import { buildBusAnswer, buildEstimate } from '../../../test/builders/arrivals';
import { getIsoTime } from '../../../test/time';
import { isJokeDue } from '../jokeRule';

function isDue(etaMinutes, settings = {}) {
  const answer = buildBusAnswer({ next: etaMinutes.map((minutes) => buildEstimate(minutes)) });
  return isJokeDue(answer, { jokesOn: true, ...settings }, Date.now());
}

it.each([
  [[10.1, 20], true],
  [[10, 20], false],
  [[], false],
])('for buses in %j minutes, returns %s', (etaMinutes, expected) => {
  expect(isDue(etaMinutes)).toBe(expected);
});

it('is never due when jokes are off', () => {
  expect(isDue([15], { jokesOn: false })).toBe(false);
});

it.each([
  [9.9, false],
  [10, true],
])('%d minutes after the last joke, returns %s', (elapsedMinutes, expected) => {
  expect(isDue([15], { lastJokeAt: getIsoTime(-elapsedMinutes) })).toBe(expected);
});
