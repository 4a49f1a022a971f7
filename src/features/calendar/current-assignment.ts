import type { Assignment } from '@/api/schema';
import type { Queryable } from '@/database/database';
import { listRecords } from '@/database/read-records';
import { addMinutes, getEpochMs, type Instant } from '@/lib/dates';

import { createRangeFilter } from './queries';

/** A visit counts as current from this long before its start until this long after its end. */
const TOLERANCE_MINUTES = 60;

export interface AssignmentSearch {
  userId: string;
  clientId: string;
  instant: Instant;
}

/** The user's scheduled and done assignments for a client within `toleranceMinutes` of `instant`, by start. */
export async function listNearbyAssignments(
  source: Queryable,
  { userId, clientId, instant }: AssignmentSearch,
  toleranceMinutes: number,
): Promise<Assignment[]> {
  const range = { start: addMinutes(instant, -toleranceMinutes), end: addMinutes(instant, toleranceMinutes) };
  return listRecords(source, 'assignment', {
    ...createRangeFilter(range),
    userId,
    clientId,
    status: ['scheduled', 'done'],
  });
}

/** The user's assignment for a client that runs at `instant`, or else the nearest one within an hour. */
export async function findCurrentAssignment(
  source: Queryable,
  search: AssignmentSearch,
): Promise<Assignment | undefined> {
  const epochMs = getEpochMs(search.instant);
  // Ranges are half-open, so an assignment that ends at `instant` ranks behind one that starts then.
  const getDistanceMs = ({ start, end }: Assignment) =>
    Math.max(getEpochMs(start) - epochMs, epochMs - getEpochMs(end) + 1, 0);
  const assignments = await listNearbyAssignments(source, search, TOLERANCE_MINUTES);
  return assignments.sort((a, b) => getDistanceMs(a) - getDistanceMs(b))[0];
}
