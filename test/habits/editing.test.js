import { listActiveHabits } from '../../src/rules/habits';
import {
  createHabitDraft,
  deleteHabit,
  moveHabit,
  saveHabit,
} from '../../src/store/habitActions';
import { toggleHabitCheck } from '../../src/store/habitCheckActions';
import { addHabit } from '../support/builders';
import { launchPhone } from '../support/testPhone';

let phone;
beforeEach(async () => {
  phone = await launchPhone();
});

const saveNewHabit = fields =>
  saveHabit(phone.app, { ...createHabitDraft(phone.app), ...fields });
const addHabits = names => names.map(name => addHabit(phone, { name }));

test('a name alone saves a trimmed daily habit', () => {
  saveNewHabit({ name: ' \u00A0Read  20 pages\n' });
  expect(phone.readTable('habits')).toMatchObject([
    { name: 'Read 20 pages', days: 127 },
  ]);
});

test.each([
  ['40 family emoji', { name: '👨‍👩‍👧'.repeat(40) }, 'saved'],
  ['41 letters', { name: 'a'.repeat(41) }, 'invalid'],
  ['only invisible characters', { name: ' \u200B ' }, 'invalid'],
  ['no weekday', { name: 'Read', days: 0 }, 'invalid'],
])('a habit with %s has the expected outcome', (_, fields, expectedOutcome) => {
  expect(saveNewHabit(fields)).toBe(expectedOutcome);
});

test('saving a draft twice creates one habit', () => {
  const draft = { ...createHabitDraft(phone.app), name: 'Read' };
  saveHabit(phone.app, draft);
  saveHabit(phone.app, draft);
  expect(phone.readTable('habits')).toHaveLength(1);
});

test('the free tier refuses a fourth active habit', () => {
  addHabits(['A', 'B', 'C']);
  expect(saveNewHabit({ name: 'D' })).toBe('limitReached');
  expect(phone.readTable('habits')).toHaveLength(3);
});

test('archiving frees a slot, and restoring needs one', () => {
  const [id] = addHabits(['A', 'B', 'C']);
  saveHabit(phone.app, { id, active: false });
  addHabits(['D']);
  expect(saveHabit(phone.app, { id, active: true })).toBe('limitReached');
});

test('after a lapse a fourth habit can still be checked and edited', async () => {
  phone = await launchPhone({ plan: 'pro' });
  const id = addHabits(['A', 'B', 'C', 'D']).pop();
  phone.services.billing.setPlan('expired');
  await phone.flushEffects();
  expect(saveNewHabit({ name: 'E' })).toBe('limitReached');
  expect(toggleHabitCheck(phone.app, id)).toBe(true);
  expect(saveHabit(phone.app, { id, name: 'Renamed' })).toBe('saved');
});

test('moving a habit skips an archived neighbour', () => {
  const [, archivedId, lastId] = addHabits(['A', 'B', 'C']);
  saveHabit(phone.app, { id: archivedId, active: false });
  moveHabit(phone.app, lastId, -1);
  expect(
    listActiveHabits(phone.readTable('habits')).map(habit => habit.name),
  ).toEqual(['C', 'A']);
});

test('deleting a habit removes only its own checks', () => {
  const ids = addHabits(['A', 'B']);
  ids.forEach(id => toggleHabitCheck(phone.app, id));
  deleteHabit(phone.app, ids[0]);
  expect(phone.readHistory('habitChecks')).toMatchObject([{ habitId: ids[1] }]);
});
