import { v4 as createId } from 'uuid';
import { suggestAccent } from '../rules/accents';
import { normalizeName } from '../rules/names';
import { findTagByName, getTagNameError } from '../rules/tags';
import { isBlockActive } from '../rules/timer';
import { upsertRow } from '../utils/rows';

export const createTagDraft = ({ store }) => ({
  id: createId(),
  name: '',
  billable: false,
  color: suggestAccent(store.read('tags')),
  archived: false,
});

/** Returns false if the name is invalid or the write failed. */
export function saveTag({ store }, tag) {
  const tags = store.read('tags');
  if (getTagNameError(tag, tags) !== null) {
    return false;
  }
  const changes = [
    {
      table: 'tags',
      value: upsertRow(tags, { ...tag, name: normalizeName(tag.name) }),
    },
  ];
  const timer = store.read('timer');
  if (tag.archived && timer.tagId === tag.id && !isBlockActive(timer)) {
    changes.push({ table: 'timer', value: { ...timer, tagId: null } });
  }
  return store.commit(...changes);
}

/** Returns the id of the tag with `name`, created or unarchived as needed, or null on failure. */
export function ensureTag(app, name) {
  const tag = findTagByName(app.store.read('tags'), name) ?? {
    ...createTagDraft(app),
    name,
  };
  return saveTag(app, { ...tag, archived: false }) ? tag.id : null;
}
