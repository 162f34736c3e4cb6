import { describe, expect, it } from 'vitest';
import { cleanTradeName, getNameKey, isGenericName } from '../names.ts';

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
  });
});
