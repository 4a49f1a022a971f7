import { listRecords } from '@/database/read-records';
import { buildPutChange } from '@/features/time/changes';
import { saveChanges } from '@/sync/save';
import { buildStatement } from '@/testing/billing-builders';
import { TEST_USER_ID } from '@/testing/builders';
import { createJsonResponse, createProblemResponse } from '@/testing/test-network';
import { createTestSession } from '@/testing/test-session';
import { BERLIN, buildTimeEntry } from '@/testing/time-builders';

import { submitStatement } from './mutations';

const entry = buildTimeEntry('01-13 09:00', '01-13 10:00', { id: 'entry', revision: 0 });
const january = { userId: TEST_USER_ID, month: '2027-01' };

async function createSessionWithUnsentEntry() {
  const session = await createTestSession();
  await saveChanges(session, [buildPutChange(entry)]);
  session.device.network.respond('POST /statements/', () =>
    createJsonResponse(buildStatement({ ...january, status: 'submitted' })),
  );
  return session;
}

describe('submitStatement', () => {
  it('sends a pending entry before the submission', async () => {
    const session = await createSessionWithUnsentEntry();
    session.device.network.respond('PUT /time-entries/', () => createJsonResponse({ ...entry, revision: 1 }));

    await submitStatement(session, january, BERLIN);

    expect(session.device.network.requests.map(({ method }) => method)).toEqual(['PUT', 'POST']);
    expect(await listRecords(session.database, 'month_statement')).toMatchObject([{ status: 'submitted' }]);
  });

  it('is refused while an entry of the month is rejected', async () => {
    const session = await createSessionWithUnsentEntry();
    session.device.network.respond('PUT /time-entries/', () =>
      createProblemResponse(409, 'time_entry_overlap'),
    );

    await expect(submitStatement(session, january, BERLIN)).rejects.toMatchObject({ code: 'unsent_entries' });
    expect(session.device.network.requests.map(({ method }) => method)).toEqual(['PUT']);
  });

  it('ignores a rejected entry of another month', async () => {
    const session = await createSessionWithUnsentEntry();
    session.device.network.respond('PUT /time-entries/', () =>
      createProblemResponse(409, 'time_entry_overlap'),
    );

    await submitStatement(session, { ...january, month: '2026-12' }, BERLIN);

    expect(session.device.network.requests.at(-1)?.path).toBe(`/statements/${TEST_USER_ID}/2026-12/submit`);
  });
});
