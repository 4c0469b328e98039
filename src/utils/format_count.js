/** "1,200". */
export function formatNumber(count) {
  return count.toLocaleString('en-GB');
}

/** "1 page", "2 pages". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
