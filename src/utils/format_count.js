/** "1 page", "2 pages". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}
