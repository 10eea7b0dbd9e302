import { createHash } from 'node:crypto';

import fc from 'fast-check';

import { computeMd5 } from './md5';

test("computeMd5 equals Node's MD5", () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 300, size: 'max' }), (bytes) => {
      expect(computeMd5(bytes)).toBe(createHash('md5').update(bytes).digest('hex'));
    }),
  );
});
