import { buildDocumentation, buildSignature } from '@/testing/documentation-builders';
import { createTestSession } from '@/testing/test-session';

import cases from '../../../../server/testdata/rules/content-hash.json';
import { verifyContentHash } from './hash-verdict';

async function createFinalEntry({ bodyHtml, occurredAt, expected, signatures }: (typeof cases)[number]) {
  const signatureIds = signatures.map(({ id }) => id);
  const entry = buildDocumentation({
    status: 'final',
    bodyHtml,
    occurredAt,
    contentHash: expected,
    signatureIds,
  });
  const session = await createTestSession({
    records: { signature: signatures.map((signature) => buildSignature(entry, signature)) },
  });
  return { entry, session };
}

describe('verifyContentHash', () => {
  it.each(cases)("computes the server's hash for $name", async (testCase) => {
    const { entry, session } = await createFinalEntry(testCase);

    expect(await verifyContentHash(session, entry)).toBe('unchanged');
  });

  it.each([
    ['altered', 'changed text', { bodyHtml: '<p>Anderer Text</p>' }],
    ['unchecked', 'confidential text', { bodyHtml: undefined }],
    ['unchecked', 'a signature that has not arrived', { signatureIds: ['missing'] }],
  ])('answers %s for %s', async (expectedVerdict, _name, change) => {
    const { entry, session } = await createFinalEntry(cases[0]!);

    expect(await verifyContentHash(session, { ...entry, ...change })).toBe(expectedVerdict);
  });
});
