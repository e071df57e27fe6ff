import { createStore } from 'zustand/vanilla';
import { ServiceError } from '../../src/services/ServiceError';

/** Records shared files. `openPicker` resolves to a Blob-like file, or to null on cancel. */
export function createFiles() {
  const state = createStore(() => ({
    sharedFiles: [],
    isFailing: false,
    openPicker: async () => null,
  }));
  return {
    state,
    async share(sharedFiles) {
      if (state.getState().isFailing) {
        throw new Error('Simulated file write failure');
      }
      state.setState({ sharedFiles });
    },
    async pickText(maxBytes) {
      const file = await state.getState().openPicker();
      if (file?.size > maxBytes) {
        throw new ServiceError(
          'tooLarge',
          `File size ${file.size} exceeds maxBytes ${maxBytes}`,
        );
      }
      return file ? file.text() : null;
    },
    deleteAll: async () => state.setState({ sharedFiles: [] }),
  };
}
