import { describe, expect, it } from 'vitest';
import { cleanTradeName, getNameKey, isGenericName, parseShopName } from '../names.ts';

describe('cleanTradeName', () => {
  it.each([
    ['UMI SUSHI (S) PTE. LTD.', 'Umi Sushi'],
    ['AJMIR BRIYANI PTE LTD', 'Ajmir Briyani'],
    ["MDM TAN'S BBQ AND GRILL", "Mdm Tan's BBQ and Grill"],
    ['yong tau foo', 'Yong Tau Foo'],
    ['LiHO Tea', 'LiHO Tea'],
  ])('turns %s into %s', (name, expected) => {
    expect(cleanTradeName(name)).toBe(expected);
  });
});

describe('parseShopName', () => {
  it.each([
    ['Pin Xiang Chicken Rice 品香雞飯', { name: 'Pin Xiang Chicken Rice', nameZh: '品香鸡饭' }],
    ['Beutea (茶仙子) - Tampines 1', { name: 'Beutea', nameZh: '茶仙子' }],
    ['Q&M Dental (Hougang) Pte Ltd', { name: 'Q&M Dental', altNames: ['Q&M Dental (Hougang)'] }],
    ['333 肉骨茶', { name: '333 肉骨茶' }],
  ])('reads %s', (text, expectedNames) => {
    expect(parseShopName(text)).toMatchObject(expectedNames);
  });
});

describe('isGenericName', () => {
  it.each(['DRINKS', 'Cold Drinks & Fruits', 'Block 4A', 'Fitness Corner', '514B', 'Police'])(
    'is true for %s',
    (name) => expect(isGenericName(name)).toBe(true),
  );

  it.each(['Chicken Rice', 'West Mall', 'Junction 8', '老巴刹'])('is false for %s', (name) =>
    expect(isGenericName(name)).toBe(false),
  );
});

describe('getNameKey', () => {
  it('ignores case, spacing, articles and abbreviations', () => {
    expect(getNameKey('The YewTee Pt')).toBe(getNameKey('YEW TEE POINT'));
    expect(getNameKey('AMK Hub')).toBe(getNameKey('Ang Mo Kio Hub'));
  });
});
