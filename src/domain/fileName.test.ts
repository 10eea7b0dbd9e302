import fc from 'fast-check';
import { createFileName } from './fileName';

test('unsafe file name: reserved characters give a readable name', () => {
  expect(createFileName(['Plot 3/4: "A" 50% ..', '2026-10-13'], 'pdf')).toBe(
    'Plot 3-4 A 50 - 2026-10-13.pdf',
  );
});

test.each([
  ['Łódź مبنى 北京 🏠', 'Łódź مبنى 北京 🏠.pdf'],
  ['invoice\u202efdp.exe', 'invoicefdp.exe.pdf'],
  ['../../secret', 'secret.pdf'],
  ['line\nbreak\u0000', 'line break.pdf'],
  ['NUL', 'NUL_.pdf'],
  ['???', 'Snagwren.pdf'],
])('names %j as %j', (part, expected) => {
  expect(createFileName([part], 'pdf')).toBe(expected);
});

test('keeps the last part when the first is too long', () => {
  expect(createFileName(['🏠'.repeat(80), '2026-10-13'], 'pdf')).toMatch(/🏠 - 2026-10-13\.pdf$/);
});

test('any text gives one path segment that survives a URI and fits in 255 bytes', () => {
  const parts = fc.array(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }));
  fc.assert(
    fc.property(parts, (values) => {
      const name = createFileName(values, 'docx');
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      expect(decodeURIComponent(new URL(`file:///${name}`).pathname)).toBe(`/${name}`);
    }),
  );
});
