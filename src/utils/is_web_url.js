/** Another scheme in a feed's link could dial a number or act in another app. */
export function isWebUrl(url) {
  return /^https?:\/\/[^\s/]/i.test(url ?? '');
}
