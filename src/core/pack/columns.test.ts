import * as fc from 'fast-check';

import { decodeColumns, decodeText, encodeColumns, encodeText } from './columns';

test('columns of any types and lengths come back as written', () => {
  const layout = { flags: 'u8', ratio: 'f64', rise: 'i16', place: 'i32' };
  const columns = fc.record({
    flags: fc.uint8Array(),
    ratio: fc.float64Array({ noNaN: true }),
    rise: fc.int16Array(),
    place: fc.int32Array(),
  });
  const property = fc.property(columns, (values) => {
    const decoded = decodeColumns(layout, encodeColumns(layout, values));
    for (const name in layout) expect([...decoded[name]]).toEqual([...values[name]]);
  });
  fc.assert(property, { seed: 2 });
});

test('text keeps its accents and empty lines, and a line break is refused', () => {
  const lines = ['', 'Mestaa’ėhehe Mountain', 'Haleakalā', 'Utqiaġvik', ''];
  expect(decodeText(encodeText(lines))).toEqual(lines);
  expect(decodeText(encodeText([]))).toEqual([]);
  expect(() => encodeText(['Two\nlines'])).toThrow('"Two\\nlines"');
});
