import type { TimeEntry } from '@/api/schema';
import { listRecords } from '@/database/read-records';
import { buildClient } from '@/testing/builders';
import { createTestSession, type TestSession } from '@/testing/test-session';
import { buildTimeEntry, buildTimer, parseBerlinTime } from '@/testing/time-builders';

import { finishTimer, startTimer, toggleTimerPause } from './mutations';
import { getRunningTimer } from './reads';
import { getWorkedMinutes } from './rules/duration';

const client = buildClient();
const target = { clientId: client.id };

function createSessionAt(time: string, entries: TimeEntry[]): Promise<TestSession> {
  return createTestSession({
    now: parseBerlinTime(time).toISOString(),
    records: { client: [client], time_entry: entries },
  });
}

function listEntries(session: TestSession) {
  return listRecords(session.database, 'time_entry');
}

describe('startTimer', () => {
  it('refuses a second timer', async () => {
    const session = await createSessionAt('01-14 12:00', [buildTimer('01-14 11:00')]);

    await expect(startTimer(session, target)).rejects.toMatchObject({ code: 'timer_already_running' });
  });

  it("ignores a colleague's timer", async () => {
    const session = await createSessionAt('01-14 12:00', [
      buildTimer('01-14 11:00', { userId: 'colleague' }),
    ]);

    await startTimer(session, target);

    expect(await getRunningTimer(session)).toMatchObject({ ...target, userId: session.userId });
  });

  it('refuses a start inside an entry', async () => {
    const session = await createSessionAt('01-14 12:00', [buildTimeEntry('01-14 11:00', '01-14 13:00')]);

    await expect(startTimer(session, target)).rejects.toMatchObject({ code: 'time_entry_overlap' });
  });
});

describe('toggleTimerPause', () => {
  it('does not restart a timer that was just stopped', async () => {
    const timer = buildTimer('01-14 11:00', target);
    const session = await createSessionAt('01-14 12:00', [timer]);
    await finishTimer(session, timer);

    await expect(toggleTimerPause(session, timer)).rejects.toMatchObject({ code: 'timer_not_running' });
    expect(await getRunningTimer(session)).toBeNull();
  });
});

describe('finishTimer', () => {
  it('stores one entry per day, each in its own month', async () => {
    const timer = buildTimer('03-31 22:30', target);
    const session = await createSessionAt('04-01 01:15', [timer]);

    await finishTimer(session, timer);

    const entries = await listEntries(session);
    expect(entries.map((entry) => [entry.id === timer.id, entry.month, getWorkedMinutes(entry)])).toEqual([
      [true, '2027-03', 90],
      [false, '2027-04', 75],
    ]);
  });

  it('keeps the timer running when the stop would overlap', async () => {
    const timer = buildTimer('01-14 08:00', target);
    const session = await createSessionAt('01-14 12:00', [
      timer,
      buildTimeEntry('01-14 09:00', '01-14 10:00'),
    ]);

    expect(await finishTimer(session, timer)).toBeNull();
    expect(await getRunningTimer(session)).toEqual(timer);
  });

  it('starts the next timer at the end of a timer that is switched within its first minute', async () => {
    const timer = buildTimer('01-14 12:00', target);
    const session = await createSessionAt('01-14 12:00', [timer]);

    await finishTimer(session, timer, { ...target, activity: 'travel' });

    const boundary = parseBerlinTime('01-14 12:01').toISOString();
    expect(await listEntries(session)).toMatchObject([
      { end: boundary },
      { start: boundary, activity: 'travel' },
    ]);
  });

  it('keeps the timer running when the next one is refused', async () => {
    const timer = buildTimer('01-14 11:00', target);
    const session = await createSessionAt('01-14 12:00', [
      timer,
      buildTimeEntry('01-14 12:00', '01-14 13:00'),
    ]);

    await expect(finishTimer(session, timer, target)).rejects.toMatchObject({ code: 'time_entry_overlap' });
    expect(await getRunningTimer(session)).toEqual(timer);
  });
});
