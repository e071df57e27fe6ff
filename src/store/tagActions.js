import { v4 as createId } from 'uuid';
import { suggestAccent } from '../rules/accents';
import { normalizeName } from '../rules/names';
import { findTagByName, getTagNameError } from '../rules/tags';
import { findRow, updateRow } from '../utils/rows';

/**
 * Creates a tag, or updates the one with `fields.id`.
 * Returns the saved tag, or null if the name is invalid or the write failed.
 */
export function saveTag({ store }, fields) {
  const tags = store.read('tags');
  if (getTagNameError(fields, tags) !== null) {
    return null;
  }
  const tag = {
    id: createId(),
    billable: false,
    color: suggestAccent(tags),
    archived: false,
    ...fields,
    name: normalizeName(fields.name),
  };
  const value = findRow(tags, tag.id)
    ? updateRow(tags, tag.id, tag)
    : [...tags, tag];
  return store.commit({ table: 'tags', value }) ? tag : null;
}

/** Returns the active tag with `name`, which is created or unarchived as needed. */
export function ensureTag(app, name) {
  const existingTag = findTagByName(app.store.read('tags'), name);
  return saveTag(
    app,
    existingTag ? { ...existingTag, archived: false } : { name },
  );
}
