import { getMinutesBetween } from '@/lib/dates';

import { sumWorkedMinutes, type EntryTimes, type Stopped } from './duration';

// Limits of the German Working Time Act (ArbZG §§ 3–5).
const MAX_DAILY_MINUTES = 10 * 60;
const MIN_REST_MINUTES = 11 * 60;
const MIN_GAP_MINUTES = 15;
const BREAK_RULES = [
  { aboveMinutes: 9 * 60, requiredMinutes: 45 },
  { aboveMinutes: 6 * 60, requiredMinutes: 30 },
];

export type WorkingTimeHint =
  | { kind: 'long_day' }
  | { kind: 'short_break'; aboveMinutes: number; requiredMinutes: number }
  | { kind: 'short_rest'; restMinutes: number };

type Entry = Stopped<EntryTimes>;

/** The gaps between consecutive entries that are long enough to interrupt work, in minutes. */
function listGaps(entries: Entry[]): number[] {
  const gaps = entries.slice(1).map((entry, index) => getMinutesBetween(entries[index]!.end, entry.start));
  return gaps.filter((minutes) => minutes >= MIN_GAP_MINUTES);
}

/** Both lists are ordered by start. Hints never refuse or deduct time. */
export function listWorkingTimeHints(dayEntries: Entry[], previousDayEntries: Entry[]): WorkingTimeHint[] {
  const hints: WorkingTimeHint[] = [];
  const workedMinutes = sumWorkedMinutes(dayEntries);
  if (workedMinutes > MAX_DAILY_MINUTES) hints.push({ kind: 'long_day' });

  const breaks = [...dayEntries.map((entry) => entry.breakMin), ...listGaps(dayEntries)];
  const breakMinutes = breaks.reduce((total, minutes) => total + minutes, 0);
  const breakRule = BREAK_RULES.find((rule) => workedMinutes > rule.aboveMinutes);
  if (breakRule && breakMinutes < breakRule.requiredMinutes)
    hints.push({ kind: 'short_break', ...breakRule });

  // Work that continues past midnight leaves no gap there, so its rest is the first gap after it.
  const lastEntry = previousDayEntries.at(-1);
  const [restMinutes] = lastEntry ? listGaps([lastEntry, ...dayEntries]) : [];
  if (restMinutes !== undefined && restMinutes < MIN_REST_MINUTES)
    hints.push({ kind: 'short_rest', restMinutes });
  return hints;
}
