import { buildDocumentation } from '@/testing/documentation-builders';
import { createTestSession } from '@/testing/test-session';

import { listOpenConcerns } from './queries';

const concern = { childProtectionConcern: true, concernSummary: 'Mia ist abends oft allein.' };
const open = buildDocumentation(concern);

describe('listOpenConcerns', () => {
  it("lists only the client's concerns that nobody has acknowledged", async () => {
    const acknowledged = buildDocumentation({ ...concern, concernAcknowledgedAt: open.occurredAt });
    const ofOtherClient = buildDocumentation({ ...concern, clientId: 'other client' });
    const { database } = await createTestSession({
      records: { documentation: [open, acknowledged, ofOtherClient, buildDocumentation()] },
    });

    expect(await listOpenConcerns(database, open.clientId)).toEqual([open]);
  });

  it('counts a correction that repeats the wording as the same concern', async () => {
    const correction = buildDocumentation({ ...concern, supersedesId: open.id });
    const { database } = await createTestSession({ records: { documentation: [open, correction] } });

    expect(await listOpenConcerns(database)).toEqual([correction]);
  });
});
