const KEY_PREFIX = 'unreadable.';

/** Keeps a copy of each unreadable value under a key of its own. */
export function createQuarantine(storage) {
  const unsavedTexts = new Map();

  const listKeys = () =>
    storage.getAllKeys().filter(key => key.startsWith(KEY_PREFIX));

  /** Queues a copy. The caller must `saveCopies` before it overwrites `key`. */
  function queueCopy(key, text) {
    const isAlreadySaved = listKeys().some(
      copyKey => storage.getString(copyKey) === text,
    );
    if (!isAlreadySaved) {
      unsavedTexts.set(key, text);
    }
  }

  /** Writes the queued copies, and throws if a write fails. */
  function saveCopies() {
    for (const [key, text] of unsavedTexts) {
      storage.set(`${KEY_PREFIX}${key}.${listKeys().length + 1}`, text);
      unsavedTexts.delete(key);
    }
  }

  return {
    queueCopy,
    saveCopies,
    discardUnsaved: () => unsavedTexts.clear(),
    getCount: () => listKeys().length + unsavedTexts.size,
  };
}
