/** Exposes the localStorage keys that start with `prefix` through Map's interface. */
export const createLocalStorageMap = prefix => ({
  get: key => localStorage.getItem(prefix + key) ?? undefined,
  set: (key, value) => localStorage.setItem(prefix + key, value),
  delete: key => localStorage.removeItem(prefix + key),
  keys: () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length)),
});
