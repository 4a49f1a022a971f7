import { addMinutes, getClockTime, getDay, listDays, type Day, type Instant } from '@/lib/dates';

import type { AgendaItem, AgendaSlot } from './agenda-item';

export const MINUTES_PER_DAY = 24 * 60;
/** A shorter item is drawn this long, so that its title fits. */
const MIN_BLOCK_MINUTES = 30;

export interface MinuteSpan {
  startMinute: number;
  endMinute: number;
}

export interface TimelineBlock extends MinuteSpan {
  item: AgendaItem;
  /** Blocks that overlap share the width in `laneCount` equal lanes. */
  laneIndex: number;
  laneCount: number;
}

/** An item is listed under every day that it touches. One that ends at midnight does not touch the next day. */
export function groupItemsByDay<Item extends AgendaSlot>(items: Item[], timeZone: string): Map<Day, Item[]> {
  const itemsByDay = new Map<Day, Item[]>();
  for (const item of items) {
    const lastDay = getDay(addMinutes(item.end, -1), timeZone);
    for (const day of listDays(getDay(item.start, timeZone), lastDay)) {
      const dayItems = itemsByDay.get(day) ?? [];
      dayItems.push(item);
      itemsByDay.set(day, dayItems);
    }
  }
  return itemsByDay;
}

/** Minutes on the wall clock, not elapsed ones, so that blocks match the hour labels when the clocks change. */
export function getMinuteOfDay(instant: Instant, day: Day, timeZone: string): number {
  const instantDay = getDay(instant, timeZone);
  if (instantDay !== day) return instantDay < day ? 0 : MINUTES_PER_DAY;
  const [hour = 0, minute = 0] = getClockTime(instant, timeZone).split(':').map(Number);
  return hour * 60 + minute;
}

export function getMinuteSpan(item: AgendaItem, day: Day, timeZone: string): MinuteSpan {
  const startMinute = Math.min(
    getMinuteOfDay(item.start, day, timeZone),
    MINUTES_PER_DAY - MIN_BLOCK_MINUTES,
  );
  const endMinute = Math.max(getMinuteOfDay(item.end, day, timeZone), startMinute + MIN_BLOCK_MINUTES);
  return { startMinute, endMinute };
}

/** Places the items of one day so that no block covers another. */
export function layOutDay(items: AgendaItem[], day: Day, timeZone: string): TimelineBlock[] {
  const blocks = items
    .map((item) => ({ item, ...getMinuteSpan(item, day, timeZone), laneIndex: 0, laneCount: 1 }))
    .sort((a, b) => a.startMinute - b.startMinute || b.endMinute - a.endMinute);

  // A cluster is a run of blocks that overlap directly or through each other.
  let cluster: TimelineBlock[] = [];
  let laneEnds: number[] = [];
  for (const block of blocks) {
    if (laneEnds.every((laneEnd) => laneEnd <= block.startMinute)) {
      cluster = [];
      laneEnds = [];
    }
    const freeLaneIndex = laneEnds.findIndex((laneEnd) => laneEnd <= block.startMinute);
    block.laneIndex = freeLaneIndex === -1 ? laneEnds.length : freeLaneIndex;
    laneEnds[block.laneIndex] = block.endMinute;
    cluster.push(block);
    for (const member of cluster) member.laneCount = laneEnds.length;
  }
  return blocks;
}
