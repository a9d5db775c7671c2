// As on iOS, an item keeps the accessibility of its first write, and by default can't be read while the phone is locked.
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const keychain = { items: new Map(), locked: false };

export async function setItemAsync(key, value, { keychainAccessible } = {}) {
  keychain.items.set(key, { keychainAccessible, ...keychain.items.get(key), value });
}

export async function getItemAsync(key) {
  const item = keychain.items.get(key);
  if (item && keychain.locked && item.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) {
    throw new Error('User interaction is not allowed.');
  }
  return item?.value ?? null;
}

export const deleteItemAsync = async (key) => void keychain.items.delete(key);
