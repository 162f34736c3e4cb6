import { instances } from '../../../i18n';
import { formatPeriod, formatRainAreas, getDayPart } from '../forecastText';

const t = instances.en.getFixedT(null, 'weather');
/** Friday in Singapore, and still Thursday in UTC. */
const NOW_MS = Date.parse('2027-01-08T00:30:00+08:00');

it.each([
  ['2027-01-07', '7 Jan 2027'],
  ['2027-01-08', 'Today'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-10', 'Sunday'],
])('formats the Singapore date %s as "%s"', (date, expected) => {
  const forecast = { horizon: 'fourDay', startIso: `${date}T00:00:00+08:00` };

  expect(formatPeriod(forecast, NOW_MS, 'en', t)).toBe(expected);
});

it.each([
  ['00:00', 'evening'],
  ['06:00', 'night'],
  ['12:00', 'morning'],
])('classifies a period that ends at %s as %s', (time, expected) => {
  expect(getDayPart({ endIso: `2027-01-09T${time}:00+08:00` })).toBe(expected);
});

it('names four rain areas and counts the rest', () => {
  expect(formatRainAreas(['A', 'B', 'C', 'D', 'E', 'F'], t)).toBe('In A, B, C, D and 2 more');
});
