import { formatDistance, formatDuration, formatFare } from '../format';

it.each([
  [349.6, 'en', '350 m'],
  [999.6, 'en', '1.0 km'],
  [1240, 'zh', '1.2 公里'],
])('formats distanceMeters=%d in %s as %s', (distanceMeters, language, expected) => {
  expect(formatDistance(distanceMeters, language)).toBe(expected);
});

it.each([
  [45, 'en', '45 min'],
  [59.7, 'en', '1 h'],
  [65, 'zh', '1 小时 5 分钟'],
])('formats durationMinutes=%d in %s as %s', (durationMinutes, language, expected) => {
  expect(formatDuration(durationMinutes, language)).toBe(expected);
});

it.each([
  [0, '$0.00'],
  [128, '$1.28'],
  [-5, '-$0.05'],
])('formats amountCents=%d as %s', (amountCents, expected) => {
  expect(formatFare(amountCents)).toBe(expected);
});
