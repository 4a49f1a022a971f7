import { buildDocumentation, buildSignature } from '@/testing/documentation-builders';
import { TEST_NOW } from '@/testing/test-device';
import { createTestSession } from '@/testing/test-session';
import { buildTimeEntry } from '@/testing/time-builders';

import { buildHistoryRows, matchesFilter, readHistory } from './history-rows';

const now = new Date(TEST_NOW);
const entry = buildDocumentation();
const { clientId } = entry;
const visitTime = buildTimeEntry('01-14 10:00', '01-14 11:30', { clientId });
const travelTime = buildTimeEntry('01-14 09:30', '01-14 10:00', { clientId, activity: 'travel' });

describe('buildHistoryRows', () => {
  it('merges a visit with its time and lists other time below it', () => {
    const rows = buildHistoryRows([entry], [{ ...visitTime, docId: entry.id }, travelTime], [], now);

    expect(rows).toMatchObject([
      { id: entry.id, timeEntries: [{ id: visitTime.id }] },
      { id: travelTime.id },
    ]);
  });

  it('merges an unsent draft with the time that it overlaps', () => {
    expect(buildHistoryRows([{ ...entry, isPending: true }], [visitTime], [], now)).toHaveLength(1);
  });

  it('lists a correction above the version that it supersedes', () => {
    const correction = buildDocumentation({
      status: 'final',
      version: 2,
      supersedesId: entry.id,
      originalId: entry.id,
    });

    expect(buildHistoryRows([entry, correction], [], [], now)).toMatchObject([
      { id: correction.id, isSuperseded: false },
      { id: entry.id, isSuperseded: true },
    ]);
  });

  it('counts a signature that the server has not listed yet', () => {
    expect(buildHistoryRows([entry], [], [buildSignature(entry)], now)).toMatchObject([{ isSigned: true }]);
  });
});

describe('matchesFilter', () => {
  it.each([
    ['drafts', [entry.id]],
    ['home_visit', [entry.id]],
    ['parent_meeting', []],
    ['concerns', []],
    ['time', [travelTime.id]],
  ] as const)('keeps the rows for %s', (filter, expectedIds) => {
    const rows = buildHistoryRows([entry], [travelTime], [], now).filter((row) => matchesFilter(row, filter));

    expect(rows.map((row) => row.id)).toEqual(expectedIds);
  });
});

describe('readHistory', () => {
  it('ends a page where one kind of record is cut off', async () => {
    const olderEntry = buildDocumentation({ occurredAt: '2027-01-01T09:00:00Z', endedAt: undefined });
    const olderTime = buildTimeEntry('01-10 10:00', '01-10 11:00', { clientId });
    const session = await createTestSession({
      records: { documentation: [olderEntry], time_entry: [visitTime, travelTime, olderTime] },
    });

    expect(await readHistory(session, clientId, 2)).toMatchObject({
      rows: [{ id: visitTime.id }, { id: travelTime.id }],
      hasMore: true,
    });
  });
});
