import type { TimeEntry } from '@/api/schema';
import { useNow } from '@/device/device-context';
import { planTimerStop } from '@/features/time/mutations';
import { useCacheQuery } from '@/session/queries';
import type { Session } from '@/session/session';
import { useSession } from '@/session/session-context';

import { listLinkedTimeEntries, readSignatures } from '../queries';
import { addBookedEnd, type Draft } from '../rules/draft';
import type { VisitTimes } from '../rules/visit-times';

export interface SigningPlan {
  /** What the signer is shown and confirms. */
  times: VisitTimes;
  /** The visit's running timer, which Confirm stops at `times.endedAt`. */
  timer?: TimeEntry;
  /** The timer cannot be stopped before the user has checked its end. */
  needsTimerCheck: boolean;
}

/** Makes the signed times the booked times. */
async function planSigning(session: Session, draft: Draft): Promise<SigningPlan> {
  const timeEntries = draft.supersedesId ? [] : await listLinkedTimeEntries(session, draft);
  const timer = timeEntries.find((timeEntry) => !timeEntry.end);
  const stopped = timer && (await planTimerStop(session, timer));
  if (stopped)
    return { times: { occurredAt: stopped.start, endedAt: stopped.end }, timer, needsTimerCheck: false };

  const { valid } = await readSignatures(session.database, draft.id);
  const { occurredAt, endedAt } = valid.length > 0 ? draft : addBookedEnd(draft, timeEntries);
  return { times: { occurredAt, endedAt }, timer, needsTimerCheck: !!timer };
}

/** Follows the clock while the timer runs. */
export function useSigningPlan(draft: Draft): SigningPlan | undefined {
  const session = useSession();
  const now = useNow();
  return useCacheQuery({
    key: ['signingPlan', draft.id, draft.occurredAt, draft.endedAt, now],
    topics: ['time_entry'],
    read: () => planSigning(session, draft),
    keepsPreviousData: true,
  }).data;
}
