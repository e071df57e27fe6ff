import { toDayNumber } from '../../src/rules/days';
import { EVERY_DAY } from '../../src/rules/habitSchedule';
import { createSession } from '../../src/rules/sessions';
import { createHabitDraft, saveHabit } from '../../src/store/habitActions';
import { MINUTE } from './testPhone';

/** Builds a session row that starts at the timestamp `start`. */
export function buildSession(
  start,
  { plannedMin = 25, elapsedMin = plannedMin, pauses = [], ...fields } = {},
) {
  const startedAt = new Date(start).getTime();
  const elapsedMs = elapsedMin * MINUTE;
  const pausedMs = pauses.reduce((total, pause) => total + pause.durationMs, 0);
  return createSession({
    id: `session-${startedAt}`,
    phase: 'focus',
    tagId: null,
    timeZone: 'UTC',
    plannedMin,
    startedAt,
    endedAt: startedAt + elapsedMs + pausedMs,
    elapsedMs,
    pauses,
    ...fields,
  });
}

export const buildTag = (name, fields) => ({
  id: name,
  name,
  billable: false,
  color: 'green',
  archived: false,
  ...fields,
});

export const buildHabitHistory = ({
  startDate,
  days = EVERY_DAY,
  checkedDates,
}) => ({
  habit: { id: 'habit', name: 'Read', days, schedule: [{ startDate, days }] },
  checkedDays: new Set(checkedDates.map(toDayNumber)),
});

/** Saves a new habit on a test phone and returns its id. */
export function addHabit(phone, fields) {
  const draft = { ...createHabitDraft(phone.app), name: 'Read', ...fields };
  expect(saveHabit(phone.app, draft)).toBe('saved');
  return draft.id;
}
