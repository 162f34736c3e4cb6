import { describe, expect, it } from 'vitest';
import { buildPlace } from '../../../../test/builders/places.ts';
import { addChineseNames } from '../chineseNames.ts';

function listAltNames(name, nameZh?) {
  const town = buildPlace('Ghim Moh', { kind: 'town', nameZh: '锦茂' });
  return addChineseNames([buildPlace(name, { kind: 'landmark', nameZh }), town])[0].altNames;
}

describe('addChineseNames', () => {
  it.each([
    ['Yishun Polyclinic', '义顺综合诊疗所'],
    ['Ghim Moh Road Blk 20 Hawker Centre', '锦茂巴刹'],
    ['Tampines Street 42', '淡滨尼42街'],
    ['Lorong 6 Toa Payoh', '大巴窑6巷'],
  ])('translates %s from the name of its area', (name, expectedName) => {
    expect(listAltNames(name)).toContain(expectedName);
  });

  it('rewords the Chinese name that a place has', () => {
    expect(listAltNames('Hong Lim Food Centre', '芳林巴刹与熟食中心')).toContain('芳林小贩中心');
  });

  it('adds no name when the area has no Chinese name', () => {
    expect(listAltNames('Greenridge Primary School')).toEqual([]);
  });
});
