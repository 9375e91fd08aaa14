import { codeKey, referenceKey, searchKey, searchTerms } from '@/domain/search';

test.each([
  ['  Café   BORA ', 'cafe bora'],
  ['Cafe\u0301', 'cafe'],
  ['Ng’ombe', "ng'ombe"],
  ['Bomba ½”', 'bomba 1/2"'],
  ['ＳＯＡＰ', 'soap'],
  ['น้อย', 'น้อย'],
])('%j is found as %j', (text, key) => expect(searchKey(text)).toBe(key));

test('a search is its words', () => {
  expect([searchTerms(' Unga  2KG '), searchTerms('  ')]).toEqual([['unga', '2kg'], []]);
});

test('codes differ by their leading zeros, except a UPC and its EAN-13', () => {
  expect(codeKey(' ab-1 ')).toBe(codeKey('AB-1'));
  expect(codeKey('0012')).not.toBe(codeKey('12'));
  expect(codeKey('036000291452')).toBe(codeKey('0036000291452'));
});

test('references ignore case and spaces', () => {
  expect(referenceKey(' qx1 2ab')).toBe('QX12AB');
});
