// Small text rows by key. A write resolves once the row is on disk.
import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage = {
  keys: () => AsyncStorage.getAllKeys(),
  /** Resolves to `[key, text]` pairs; the text of a missing row is null. */
  read: async (keys) => (keys.length > 0 ? AsyncStorage.multiGet(keys) : []),
  write: (key, text) => AsyncStorage.setItem(key, text),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
