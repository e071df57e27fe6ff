import { createTagDraft, ensureTag, saveTag } from '../../src/store/tagActions';
import { selectTag } from '../../src/store/timerActions';
import { launchPhone } from '../support/testPhone';

let phone;
let tag;
beforeEach(async () => {
  phone = await launchPhone();
  ensureTag(phone.app, 'Maths');
  [tag] = phone.readTable('tags');
});

test('"Maths" and " maths " are one tag', () => {
  expect(ensureTag(phone.app, ' maths ')).toBe(tag.id);
  expect(phone.readTable('tags')).toEqual([tag]);
});

test('composed and decomposed accents are one tag', () => {
  expect(ensureTag(phone.app, 'Caf\u00E9')).toBe(
    ensureTag(phone.app, 'Cafe\u0301'),
  );
});

test.each(['MATHS', ' ', 'a'.repeat(31)])(
  'a new tag named "%s" is refused',
  name => {
    expect(saveTag(phone.app, { ...createTagDraft(phone.app), name })).toBe(
      false,
    );
  },
);

test('archiving the selected tag clears it from an idle timer', () => {
  selectTag(phone.app, tag.id);
  saveTag(phone.app, { ...tag, archived: true });
  expect(phone.readTable('timer').tagId).toBeNull();
});

test('typing the name of an archived tag unarchives it', () => {
  saveTag(phone.app, { ...tag, archived: true });
  ensureTag(phone.app, 'maths');
  expect(phone.readTable('tags')).toEqual([tag]);
});
