import Papa from 'papaparse';
import { getSessionMin, isFocus } from './sessions';
import { toOffsetTimestamp } from './timeZones';

// Papa's own pattern misses a formula that spans several lines.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const indexById = rows => new Map(rows.map(row => [row.id, row]));

const createCsvFile = (name, header, rows) => ({
  name,
  mimeType: 'text/csv',
  // Excel needs the byte order mark to read UTF-8.
  text:
    Papa.BYTE_ORDER_MARK +
    Papa.unparse([header].concat(rows), { escapeFormulae: FORMULA_PATTERN }),
});

export function buildSessionsCsv(sessions, tags) {
  const tagsById = indexById(tags);
  const header = [
    'date',
    'start',
    'end',
    'minutes',
    'tag',
    'billable',
    'completed',
  ];
  const rows = sessions.filter(isFocus).map(block => {
    const tag = tagsById.get(block.tagId);
    return [
      block.localDate,
      toOffsetTimestamp(block.startedAt, block.utcOffsetMin),
      toOffsetTimestamp(block.endedAt, block.utcOffsetMin),
      getSessionMin(block),
      tag?.name ?? '',
      tag?.billable ?? false,
      block.completed,
    ];
  });
  return createCsvFile('sessions.csv', header, rows);
}

export function buildHabitChecksCsv(checks, habits) {
  const habitsById = indexById(habits);
  const rows = checks.map(check => [
    check.localDate,
    habitsById.get(check.habitId)?.name ?? '',
    check.doneAt,
  ]);
  return createCsvFile(
    'habit-checks.csv',
    ['date', 'habit', 'checked_at'],
    rows,
  );
}
