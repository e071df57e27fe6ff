import { deleteAllData } from '../../src/store/dataActions';
import {
  addManualBlock,
  createBlockDraft,
  deleteSession,
  retagSession,
  undoDeletion,
} from '../../src/store/sessionActions';
import { startTimer } from '../../src/store/timerActions';
import { toMinuteOfDay } from '../../src/rules/timeZones';
import { launchPhone, MINUTE } from '../support/testPhone';

let phone;
let block;
beforeEach(async () => {
  phone = await launchPhone({ time: '2026-01-05T12:00:00Z' });
  addBlock('2026-01-05', '00:10');
  [block] = phone.readHistory('sessions');
});

function addBlock(localDate, startTime) {
  return addManualBlock(phone.app, {
    ...createBlockDraft(phone.app),
    localDate,
    minuteOfDay: toMinuteOfDay(startTime),
  });
}

test.each([
  ['2026-01-05', '00:35', 'saved'],
  ['2026-01-05', '00:34', 'overlap'],
  ['2026-01-04', '23:50', 'overlap'],
  ['2026-01-05', '11:35', 'saved'],
  ['2026-01-05', '11:36', 'future'],
])(
  'adding a block on %s at %s is %s',
  (localDate, startTime, expectedOutcome) => {
    expect(addBlock(localDate, startTime)).toBe(expectedOutcome);
    expect(phone.readHistory('sessions')).toHaveLength(
      expectedOutcome === 'saved' ? 2 : 1,
    );
  },
);

test('a block cannot be added on top of the running one', () => {
  startTimer(phone.app);
  phone.jumpClock(20 * MINUTE);
  expect(addBlock('2026-01-05', '11:50')).toBe('overlap');
});

test('retagging changes only the tag', () => {
  retagSession(phone.app, block, 'client');
  expect(phone.readHistory('sessions')).toEqual([
    { ...block, tagId: 'client' },
  ]);
});

test('Undo restores a deleted block', () => {
  const deletion = deleteSession(phone.app, block);
  expect(phone.readHistory('sessions')).toEqual([]);
  undoDeletion(phone.app, deletion);
  expect(phone.readHistory('sessions')).toEqual([block]);
});

test('Undo cannot bring a block back after Delete all data', async () => {
  const deletion = deleteSession(phone.app, block);
  await deleteAllData(phone.app);
  expect(undoDeletion(phone.app, deletion)).toBe(false);
});
