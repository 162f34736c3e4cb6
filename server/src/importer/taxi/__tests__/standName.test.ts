import { expect, it } from 'vitest';
import { parseStandName } from '../standName.ts';

it.each([
  ['Handy Rd outside Plaza Singapura', 'Plaza Singapura', 'Handy Rd'],
  ['Orchard Turn along driveway of ION Orchard', 'ION Orchard', 'Orchard Turn'],
  ['Hill St Opposite Funan', 'Opp Funan', 'Hill St'],
  ['Ferry Terminal', 'Ferry Terminal', null],
])('names the stand "%s" as "%s"', (description, name, roadName) => {
  expect(parseStandName(description)).toEqual({ name, roadName });
});
