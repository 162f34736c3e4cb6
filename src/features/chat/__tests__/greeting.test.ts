import { getDayPeriod } from '../greeting';

it.each([
  ['00:00', 'morning'],
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
  ['17:59', 'afternoon'],
  ['18:00', 'evening'],
])('classifies %s in Singapore as %s', (time, expected) => {
  expect(getDayPeriod(Date.parse(`2027-01-08T${time}:00+08:00`))).toBe(expected);
});
