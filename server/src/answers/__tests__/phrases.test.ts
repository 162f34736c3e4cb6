import { describe, expect, it } from 'vitest';
import { formatRelativeDay, formatRelativeNight, separateScripts } from '../phrases.ts';

const FRIDAY_NOON = new Date('2027-01-08T12:00:00+08:00');
const SATURDAY_AFTER_MIDNIGHT = new Date('2027-01-09T00:20:00+08:00');

describe('formatRelativeDay', () => {
  it.each([
    ['2027-01-08', 'today'],
    ['2027-01-09', 'tomorrow'],
    ['2027-01-14', 'on Thursday'],
    ['2027-01-15', 'on 15 January'],
    ['2027-01-07', 'on 7 January'],
  ])('formats %s as "%s"', (date, expectedText) => {
    expect(formatRelativeDay(date, FRIDAY_NOON, 'en')).toBe(expectedText);
  });

  it('calls the service day that is ending after midnight tonight', () => {
    expect(formatRelativeDay('2027-01-08', SATURDAY_AFTER_MIDNIGHT, 'en')).toBe('tonight');
  });
});

describe('formatRelativeNight', () => {
  it.each([
    ['2027-01-08', 'en', 'tonight'],
    ['2027-01-10', 'en', 'on Sunday night'],
    ['2027-01-09', 'zh', '明天晚上'],
  ])('formats %s for lang=%s as "%s"', (date, lang, expectedText) => {
    expect(formatRelativeNight(date, FRIDAY_NOON, lang)).toBe(expectedText);
  });
});

describe('separateScripts', () => {
  it('puts one space between Chinese characters and a Latin word or a number', () => {
    expect(separateScripts('到IKEA可以搭 14和33')).toBe('到 IKEA 可以搭 14 和 33');
  });

  it('keeps a saved-place placeholder intact', () => {
    expect(separateScripts('从{0}开车')).toBe('从{0}开车');
  });
});
