import { formatClockTime, formatDate, formatHhmm, formatTimestamp } from '../singaporeTime';

it('formats an instant from any zone in Singapore time', () => {
  expect(formatClockTime('2027-01-07T19:12:00-05:00')).toBe('08:12');
});

it('formats the Singapore date', () => {
  expect(formatDate('2027-01-07T16:00:00Z', 'zh')).toBe('2027年1月8日');
});

it.each([
  ['2027-01-08T00:05:00+08:00', 'en', '00:05'],
  ['2027-01-07T23:55:00+08:00', 'en', '7 Jan 23:55'],
  ['2027-01-07T23:55:00+08:00', 'zh', '1月7日 23:55'],
])('formats the time stamp %s in %s as %s on 8 January', (instant, language, expected) => {
  expect(formatTimestamp(instant, '2027-01-08T09:00:00+08:00', language)).toBe(expected);
});

it.each([
  ['0530', '05:30'],
  ['2400', '00:00'],
])('formats the timetable value %s as %s', (hhmm, expected) => {
  expect(formatHhmm(hhmm)).toBe(expected);
});
