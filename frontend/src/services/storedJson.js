/** Resolves to `{value, length, isUnreadable}`. `value` is null when the key is absent or unreadable. */
export async function readStoredJson(keyValueStorage, storageKey) {
  try {
    const text = await keyValueStorage.getItem(storageKey);
    return { value: JSON.parse(text), length: text?.length ?? 0, isUnreadable: false };
  } catch {
    return { value: null, length: 0, isUnreadable: true };
  }
}

export function writeStoredJson(keyValueStorage, storageKey, value) {
  return keyValueStorage.setItem(storageKey, JSON.stringify(value));
}
