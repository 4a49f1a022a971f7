import fc from 'fast-check';

import { encodeBase64 } from './base64';

it('encodes any bytes like Buffer, across chunk boundaries', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 20_000, size: 'max' }), (bytes) => {
      expect(encodeBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'));
    }),
    { seed: 1, numRuns: 20 },
  );
});
