import { createMMKV } from 'react-native-mmkv';

// MMKV's default strategy discards a corrupt file without reporting it.
export const storage = createMMKV({
  id: 'ripen',
  recoveryStrategy: 'recover-on-error',
});
