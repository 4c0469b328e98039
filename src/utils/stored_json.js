/** Returns the value of the JSON `text`, or null if it is null or damaged. */
export function parseStoredJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns the JSON value at `key` in `storage`, or null if it is missing or damaged. */
export async function readStoredJson(storage, key) {
  return parseStoredJson(await storage.getItem(key));
}
