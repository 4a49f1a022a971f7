import { buildTimeEntry, buildTimer, parseBerlinTime } from '@/testing/time-builders';

import { getWorkedMinutes } from './duration';
import {
  getTimerEnd,
  getTimerSeconds,
  getTimerStart,
  needsEndConfirmation,
  pauseTimer,
  resumeTimer,
  stopTimer,
} from './timer';

const timer = buildTimer('01-14 09:00');
const pausedTimer = pauseTimer(timer, parseBerlinTime('01-14 09:40'));
const secondsAfterStart = new Date('2027-01-14T09:00:40+01:00');

describe('getTimerStart', () => {
  it('truncates to the minute', () => {
    expect(getTimerStart(secondsAfterStart, [])).toBe(timer.start);
  });

  it('starts at the end of a timer that was stopped within this minute', () => {
    const previousTimer = buildTimeEntry('01-14 09:00', '01-14 09:01');

    expect(getTimerStart(secondsAfterStart, [previousTimer])).toBe(previousTimer.end);
  });

  it('does not move past a longer entry', () => {
    expect(getTimerStart(secondsAfterStart, [buildTimeEntry('01-14 09:00', '01-14 10:00')])).toBe(
      timer.start,
    );
  });
});

describe('getTimerEnd', () => {
  it('books at least one minute', () => {
    expect(getTimerEnd(timer, secondsAfterStart)).toEqual(parseBerlinTime('01-14 09:01'));
  });

  it('ends a paused timer at pausedAt', () => {
    expect(getTimerEnd(pausedTimer, parseBerlinTime('01-15 08:00'))).toEqual(parseBerlinTime('01-14 09:40'));
  });
});

describe('pause', () => {
  it('stops the elapsed time', () => {
    expect(getTimerSeconds(pausedTimer, parseBerlinTime('01-14 11:00'))).toBe(40 * 60);
  });

  it('adds to breakMin on resume', () => {
    const actual = resumeTimer({ ...pausedTimer, breakMin: 5 }, parseBerlinTime('01-14 09:55'));

    expect(actual).toMatchObject({ breakMin: 20, pausedAt: undefined });
  });

  it('counts as break up to a later end', () => {
    expect(stopTimer(pausedTimer, parseBerlinTime('01-14 10:00')).breakMin).toBe(20);
  });
});

describe('stopTimer', () => {
  it('keeps one worked minute when the break exceeds the range', () => {
    expect(getWorkedMinutes(stopTimer({ ...timer, breakMin: 30 }, parseBerlinTime('01-14 09:10')))).toBe(1);
  });
});

describe('needsEndConfirmation', () => {
  it.each([
    ['01-14 21:00', false],
    ['01-14 21:01', true],
  ])('for 09:00 to %s is %s', (end, expected) => {
    expect(needsEndConfirmation(buildTimeEntry('01-14 09:00', end))).toBe(expected);
  });
});
