import { getNameError, normalizeName } from './names';

export const MAX_TAG_NAME_LENGTH = 30;

const toComparisonKey = name => normalizeName(name).toLowerCase();

/** Finds a tag by name, ignoring case and surrounding whitespace. */
export const findTagByName = (tags, name) =>
  tags.find(tag => toComparisonKey(tag.name) === toComparisonKey(name));

/** Returns 'empty', 'tooLong', 'duplicate' or null. A new tag has no `id`. */
export function getTagNameError({ id, name }, tags) {
  const otherTags = tags.filter(tag => tag.id !== id);
  return findTagByName(otherTags, name)
    ? 'duplicate'
    : getNameError(name, MAX_TAG_NAME_LENGTH);
}
