/** The timer's state transitions. Each returns its input when it does not apply. */
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { createSession } from './sessions';

export const FOCUS_LENGTHS_MIN = [15, 25, 45, 60];
export const DEFAULT_FOCUS_MIN = 25;

const BREAK_LENGTHS_MIN = { short: 5, long: 15 };
const MIN_LOGGED_MS = millisecondsInMinute;

export const INITIAL_TIMER = {
  phase: 'focus',
  status: 'idle',
  endsAt: null,
  remainingMs: DEFAULT_FOCUS_MIN * millisecondsInMinute,
  plannedMin: DEFAULT_FOCUS_MIN,
  focusCountInCycle: 0,
  tagId: null,
  soundId: null,
  block: null,
  chosenFocusMin: null,
  completedMin: null,
  idleSince: null,
};

export const isBlockActive = timer => timer.block !== null;

export const isBreak = timer => timer.phase !== 'focus';

const getPlannedMs = timer => timer.plannedMin * millisecondsInMinute;

/** While running, `timer.remainingMs` is the value at the last start or resume. */
export function getRemainingMs(timer, now) {
  if (timer.status !== 'running') {
    return timer.remainingMs;
  }
  return Math.max(0, Math.min(timer.endsAt - now, timer.remainingMs));
}

export const getRemainingSec = (timer, now) =>
  Math.ceil(getRemainingMs(timer, now) / millisecondsInSecond);

/** Returns an idle timer that holds the full length of `phase`. */
export function preparePhase(timer, phase, settings) {
  const plannedMin =
    phase === 'focus'
      ? (timer.chosenFocusMin ?? settings.defaultFocusMin)
      : BREAK_LENGTHS_MIN[phase];
  return {
    ...timer,
    phase,
    status: 'idle',
    endsAt: null,
    remainingMs: plannedMin * millisecondsInMinute,
    plannedMin,
    block: null,
    completedMin: null,
  };
}

export function startBlock(timer, { now, timeZone, blockId }) {
  if (isBlockActive(timer)) {
    return timer;
  }
  return {
    ...timer,
    status: 'running',
    endsAt: now + timer.remainingMs,
    block: {
      id: blockId,
      startedAt: now,
      timeZone,
      pausedAt: null,
      pauses: [],
    },
    completedMin: null,
    idleSince: null,
  };
}

export function pauseBlock(timer, { now }) {
  if (timer.status !== 'running') {
    return timer;
  }
  return {
    ...timer,
    status: 'paused',
    endsAt: null,
    remainingMs: getRemainingMs(timer, now),
    block: { ...timer.block, pausedAt: now },
  };
}

export function resumeBlock(timer, { now, timeZone }) {
  if (timer.status !== 'paused') {
    return timer;
  }
  const pause = {
    afterMs: getPlannedMs(timer) - timer.remainingMs,
    durationMs: Math.max(0, now - timer.block.pausedAt),
  };
  return {
    ...timer,
    status: 'running',
    endsAt: now + timer.remainingMs,
    block: {
      ...timer.block,
      timeZone,
      pausedAt: null,
      pauses: [...timer.block.pauses, pause],
    },
  };
}

const returnToFocus = (timer, { now, settings }) => ({
  ...preparePhase(timer, 'focus', settings),
  idleSince: now,
});

export const resetBlock = (timer, context) =>
  isBlockActive(timer) ? returnToFocus(timer, context) : timer;

export const dismissBreak = (timer, context) =>
  isBreak(timer) ? returnToFocus(timer, context) : timer;

export function setFocusLength(timer, chosenFocusMin, context) {
  if (isBlockActive(timer) || isBreak(timer)) {
    return timer;
  }
  return returnToFocus({ ...timer, chosenFocusMin }, context);
}

/** Returns the session row of the active block, as if it stopped at `endedAt`. */
export function toSession(timer, endedAt) {
  const { id, startedAt, timeZone, pauses } = timer.block;
  return createSession({
    id,
    phase: timer.phase,
    plannedMin: timer.plannedMin,
    tagId: isBreak(timer) ? null : timer.tagId,
    startedAt,
    endedAt,
    elapsedMs: getPlannedMs(timer) - getRemainingMs(timer, endedAt),
    pauses,
    timeZone,
  });
}

/** Returns the row that a reset at `now` logs, or null if it logs none. */
export function getResetSession(timer, now) {
  const elapsedMs = getPlannedMs(timer) - getRemainingMs(timer, now);
  if (isBreak(timer) || elapsedMs < MIN_LOGGED_MS) {
    return null;
  }
  return toSession(timer, Math.min(timer.block.pausedAt ?? now, now));
}
