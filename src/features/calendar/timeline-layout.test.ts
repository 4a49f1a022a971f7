import fc from 'fast-check';

import { addMinutes } from '@/lib/dates';
import { buildAgendaItem, buildRange } from '@/testing/planning-builders';

import { groupItemsByDay, layOutDay, type TimelineBlock } from './timeline-layout';

const TIME_ZONE = 'Europe/Berlin';

describe('groupItemsByDay', () => {
  it('lists an overnight shift under both days', () => {
    const shift = buildAgendaItem(buildRange('2027-06-14 23:00', '2027-06-15 01:00'));

    expect([...groupItemsByDay([shift], TIME_ZONE).keys()]).toEqual(['2027-06-14', '2027-06-15']);
  });

  it('lists an item that ends at midnight under one day', () => {
    const shift = buildAgendaItem(buildRange('2027-06-14 23:00', '2027-06-15 00:00'));

    expect([...groupItemsByDay([shift], TIME_ZONE).keys()]).toEqual(['2027-06-14']);
  });
});

describe('layOutDay', () => {
  it('cuts an overnight shift at midnight', () => {
    const shift = buildAgendaItem(buildRange('2027-06-14 23:00', '2027-06-15 01:00'));

    expect(layOutDay([shift], '2027-06-14', TIME_ZONE)).toMatchObject([
      { startMinute: 1380, endMinute: 1440 },
    ]);
    expect(layOutDay([shift], '2027-06-15', TIME_ZONE)).toMatchObject([{ startMinute: 0, endMinute: 60 }]);
  });

  it('follows the wall clock on the day of a clock change', () => {
    const item = buildAgendaItem(buildRange('2027-03-28 09:00', '2027-03-28 10:00'));

    expect(layOutDay([item], '2027-03-28', TIME_ZONE)).toMatchObject([{ startMinute: 540, endMinute: 600 }]);
  });

  it('narrows only the items that overlap', () => {
    const items = [
      buildAgendaItem(buildRange('2027-01-18 09:00', '2027-01-18 11:00')),
      buildAgendaItem(buildRange('2027-01-18 10:00', '2027-01-18 12:00')),
      buildAgendaItem(buildRange('2027-01-18 12:00', '2027-01-18 13:00')),
    ];

    expect(layOutDay(items, '2027-01-18', TIME_ZONE)).toMatchObject([
      { laneIndex: 0, laneCount: 2 },
      { laneIndex: 1, laneCount: 2 },
      { laneIndex: 0, laneCount: 1 },
    ]);
  });

  it('never lets one block cover another', () => {
    const item = fc.tuple(fc.nat(1439), fc.integer({ min: 1, max: 600 })).map(([offset, minutes]) => {
      const start = addMinutes('2027-01-17T23:00:00Z', offset);
      return buildAgendaItem({ start: start.toISOString(), end: addMinutes(start, minutes).toISOString() });
    });
    const isCovering = (a: TimelineBlock, b: TimelineBlock) =>
      a.startMinute < b.endMinute &&
      b.startMinute < a.endMinute &&
      (a.laneIndex === b.laneIndex || a.laneCount !== b.laneCount);

    fc.assert(
      fc.property(fc.array(item, { maxLength: 12 }), (items) => {
        const blocks = layOutDay(items, '2027-01-18', TIME_ZONE);
        expect(blocks.filter((a) => blocks.some((b) => a !== b && isCovering(a, b)))).toEqual([]);
      }),
      { seed: 5 },
    );
  });
});
