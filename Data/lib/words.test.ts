import { plainCode, safeFileName } from './words';

test('codes compare without case, accents or punctuation, in every script', () => {
  expect(plainCode('Wärme-pumpe 16×25')).toBe(plainCode('warmepumpe 16x25'));
  expect(plainCode('Бирюса')).not.toBe(plainCode('Атлант'));
  expect(plainCode('мой')).not.toBe(plainCode('мои'));
  expect(plainCode('мой'.normalize('NFD'))).toBe(plainCode('МОЙ'));
});

test('a file name keeps its marks, and no path', () => {
  expect(safeFileName('वारंटी कार्ड')).toBe('वारंटी कार्ड');
  expect(safeFileName('Wärmepumpe'.normalize('NFD'))).toBe('Wärmepumpe');
  expect(safeFileName('../a/b\n')).toBe('a b');
});
