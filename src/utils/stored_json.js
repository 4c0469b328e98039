/** Returns the JSON value at `key` in `storage`, or null if it is missing or damaged. */
export async function readStoredJson(storage, key) {
  const text = await storage.getItem(key);
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
