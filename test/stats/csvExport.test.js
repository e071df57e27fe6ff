import Papa from 'papaparse';
import {
  buildHabitChecksCsv,
  buildSessionsCsv,
} from '../../src/rules/csvExport';
import { getRangeStart } from '../../src/rules/days';
import { getFocusStats } from '../../src/rules/focusStats';
import { exportCsv } from '../../src/store/exportActions';
import { sumBy } from '../../src/utils/collections';
import { buildSession, buildTag } from '../support/builders';
import { launchPhone } from '../support/testPhone';
import {
  getSharedFiles,
  launchWithHistory,
  readUserTables,
} from '../support/userData';

const parseRows = file => Papa.parse(file.text, { header: true }).data;

function readNameBack(name) {
  const sessionsFile = buildSessionsCsv(
    [buildSession('2026-01-05T09:00Z', { tagId: name })],
    [buildTag(name)],
  );
  const checksFile = buildHabitChecksCsv(
    [{ habitId: 'id', localDate: '2026-01-05', doneAt: '' }],
    [{ id: 'id', name }],
  );
  return [parseRows(sessionsFile)[0].tag, parseRows(checksFile)[0].habit];
}

test('sessions.csv has a byte order mark, a header and one row per focus block', () => {
  const timeZone = 'America/St_Johns';
  const sessions = [
    buildSession('2026-01-05T23:50-03:30', { timeZone, tagId: 'Acme' }),
    buildSession('2026-01-06T00:15-03:30', {
      timeZone,
      phase: 'short',
      plannedMin: 5,
    }),
    buildSession('2026-01-06T09:00Z', { elapsedMin: 7.5 }),
  ];
  expect(
    buildSessionsCsv(sessions, [
      buildTag('Acme', { billable: true }),
    ]).text.split('\r\n'),
  ).toEqual([
    '\uFEFFdate,start,end,minutes,tag,billable,completed',
    '2026-01-06,2026-01-05T23:50:00-03:30,2026-01-06T00:15:00-03:30,25,Acme,true,true',
    '2026-01-06,2026-01-06T09:00:00+00:00,2026-01-06T09:07:30+00:00,7,,false,false',
  ]);
});

test.each(['Acme, "Q1"', 'Чтение/読書📚'])(
  'the name %s reads back unchanged',
  name => {
    expect(readNameBack(name)).toEqual([name, name]);
  },
);

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])(
  'the name %j stays text',
  name => {
    expect(readNameBack(name)).toEqual([`'${name}`, `'${name}`]);
  },
);

test('the billable total equals the sum of the matching exported rows', async () => {
  const phone = await launchWithHistory('demo', { plan: 'pro' });
  const { today } = phone.getRuntime();
  await exportCsv(phone.app);
  const matchingRows = parseRows(getSharedFiles(phone)[0]).filter(
    row =>
      row.billable === 'true' &&
      row.completed === 'true' &&
      row.date >= getRangeStart(today, 30),
  );
  const { billableMin } = getFocusStats({
    ...readUserTables(phone),
    dailyGoal: 4,
    today,
    dayCount: 30,
  });
  expect(billableMin).toBeGreaterThan(0);
  expect(sumBy(matchingRows, row => Number(row.minutes))).toBe(billableMin);
});

test('a failed export is reported', async () => {
  const phone = await launchPhone({ plan: 'pro' });
  phone.services.files.state.setState({ isFailing: true });
  await exportCsv(phone.app);
  expect(phone.getRuntime().failure.kind).toBe('export');
});
