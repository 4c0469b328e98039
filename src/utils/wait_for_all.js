/** `Promise.all`, except that it rejects only once every promise has settled. */
export async function waitForAll(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
