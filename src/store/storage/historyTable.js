/**
 * A history table grows for years, while most reads concern its last few days.
 * Its JSON therefore has one line per day, in ascending order:
 *
 *     {"version":1,"data":{
 *     "2027-01-07":[{...},{...}],
 *     "2027-01-08":[{...}]
 *     }}
 *
 * Lines are parsed and validated from the end, only as far back as a read needs.
 * A write serializes the changed day and reuses the text of all other days.
 */
import * as v from 'valibot';
import { groupBy } from '../../utils/collections';
import { FORMAT_VERSION } from './format';

const HEADER = `{"version":${FORMAT_VERSION},"data":{\n`;
const FOOTER = '\n}}';
const SEPARATOR = ',\n';
const LINE_KEY_PATTERN = /^"(\d{4}-\d{2}-\d{2})":/;
const NO_ROWS = Object.freeze([]);

const createDay = (localDate, rows) => ({
  rows,
  line: `"${localDate}":${JSON.stringify(rows)}`,
});

function getLineDate(line) {
  const match = LINE_KEY_PATTERN.exec(line);
  if (match === null) {
    throw new SyntaxError(
      'History line does not start with a "YYYY-MM-DD" key',
    );
  }
  return match[1];
}

const parseLineRows = (line, rowsSchema) =>
  v.parse(rowsSchema, JSON.parse(line.replace(LINE_KEY_PATTERN, '')));

/**
 * `days` maps localDate to the days parsed so far. All older days are in `text`,
 * between HEADER and the index `unparsedEnd`.
 */
function createContents({ rowsSchema, days, text, unparsedEnd }) {
  const rowsByStartDate = new Map();
  const hasUnparsedLines = () => unparsedEnd > HEADER.length;

  function parseBackTo(startDate) {
    while (hasUnparsedLines()) {
      const lineStart = text.lastIndexOf('\n', unparsedEnd - 1) + 1;
      const line = text.slice(lineStart, unparsedEnd);
      const localDate = getLineDate(line);
      if (localDate < startDate) {
        return;
      }
      days.set(localDate, { line, rows: parseLineRows(line, rowsSchema) });
      unparsedEnd = lineStart - SEPARATOR.length;
    }
  }

  const listParsedDays = startDate =>
    [...days.keys()]
      .filter(localDate => localDate >= startDate)
      .sort()
      .map(localDate => days.get(localDate));

  function readDay(localDate) {
    parseBackTo(localDate);
    return days.get(localDate)?.rows ?? NO_ROWS;
  }

  function readSince(startDate) {
    if (!rowsByStartDate.has(startDate)) {
      parseBackTo(startDate);
      const rows = listParsedDays(startDate).flatMap(day => day.rows);
      rowsByStartDate.set(startDate, rows);
    }
    return rowsByStartDate.get(startDate);
  }

  function replaceDay(localDate, rows) {
    parseBackTo(localDate);
    const nextDays = new Map(days);
    if (rows.length === 0) {
      nextDays.delete(localDate);
    } else {
      nextDays.set(localDate, createDay(localDate, rows));
    }
    return createContents({ rowsSchema, days: nextDays, text, unparsedEnd });
  }

  function serialize() {
    const lines = listParsedDays('').map(day => day.line);
    if (hasUnparsedLines()) {
      lines.unshift(text.slice(HEADER.length, unparsedEnd));
    }
    return HEADER + lines.join(SEPARATOR) + FOOTER;
  }

  return { readDay, readSince, replaceDay, serialize };
}

/** Defines a table of rows that each have a `localDate`. */
export function defineHistoryTable(rowSchema) {
  const rowsSchema = v.array(rowSchema);

  function wrapValue(rows = []) {
    const rowsByDate = groupBy(rows, row => row.localDate);
    const days = new Map();
    rowsByDate.forEach((dayRows, localDate) => {
      days.set(localDate, createDay(localDate, dayRows));
    });
    return createContents({ rowsSchema, days, text: '', unparsedEnd: 0 });
  }

  function parseText(text) {
    if (!text.startsWith(HEADER) || !text.endsWith(FOOTER)) {
      throw new SyntaxError('History table lacks its header or footer');
    }
    const unparsedEnd = text.length - FOOTER.length;
    return createContents({ rowsSchema, days: new Map(), text, unparsedEnd });
  }

  /** Returns the days of a damaged table that are still valid. */
  function recoverText(text) {
    const rows = text.split(/,?\n/).flatMap(line => {
      try {
        return parseLineRows(line, rowsSchema);
      } catch {
        return [];
      }
    });
    return wrapValue(rows);
  }

  return { wrapValue, parseText, recoverText };
}
