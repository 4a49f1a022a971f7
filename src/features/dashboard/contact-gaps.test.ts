import type { TimeEntry } from '@/api/schema';
import { createTestSession } from '@/testing/test-session';
import { BERLIN, buildTimeEntry } from '@/testing/time-builders';

import { listContactGaps } from './contact-gaps';

const clientId = 'client';

function buildDirectContact(monthAndDay: string, fields: Partial<TimeEntry> = {}): TimeEntry {
  return buildTimeEntry(`${monthAndDay} 09:00`, `${monthAndDay} 10:00`, { clientId, ...fields });
}

async function listGapsOnJanuary25(entries: TimeEntry[]) {
  const { database } = await createTestSession({ records: { time_entry: entries } });
  return listContactGaps(database, [clientId], '2027-01-25', BERLIN);
}

describe('listContactGaps', () => {
  it('reports the last contact after 21 days', async () => {
    expect(await listGapsOnJanuary25([buildDirectContact('01-02'), buildDirectContact('01-04')])).toEqual([
      { clientId, since: '2027-01-04' },
    ]);
  });

  it("accepts a colleague's contact 20 days ago", async () => {
    expect(
      await listGapsOnJanuary25([
        buildDirectContact('01-02'),
        buildDirectContact('01-05', { userId: 'colleague' }),
      ]),
    ).toEqual([]);
  });

  it('does not count a no-show as contact', async () => {
    expect(
      await listGapsOnJanuary25([
        buildDirectContact('01-02'),
        buildDirectContact('01-20', { activity: 'no_show' }),
      ]),
    ).toHaveLength(1);
  });

  it('skips a new client without contact or quota', async () => {
    expect(await listGapsOnJanuary25([])).toEqual([]);
  });
});
