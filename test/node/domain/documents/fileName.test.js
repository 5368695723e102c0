import { test } from 'node:test';
import { expect } from 'expect';
import fc from 'fast-check';

import { createFileName } from '../../../../src/domain/documents/fileName.js';

for (const [name, expected] of [
  ['Villa à Thiès', 'Villa à Thiès.pdf'],
  ['../Plot 4/5: "A" <b>?*', 'Plot 4 5 A b.pdf'],
  ['Plot #7, 50%.', 'Plot 7, 50.pdf'],
  ['CON', '_CON.pdf'],
  ['nul.house', '_nul.house.pdf'],
  ['house\u202Eexe', 'house exe.pdf'],
  ['???', 'Lintel.pdf'],
]) {
  test(`a project’s name becomes ${expected}`, () => {
    expect(createFileName({ name, extension: 'pdf' })).toBe(expected);
  });
}

test('any name fits 255 bytes and can be put in a URL', () => {
  const text = fc.string({ unit: 'binary', minLength: 40, maxLength: 80 });
  fc.assert(
    fc.property(text, text, (name, detail) => {
      const fileName = createFileName({ name, detail, extension: 'lintel' });
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      expect(decodeURIComponent(encodeURIComponent(fileName))).toBe(fileName);
    }),
  );
});
