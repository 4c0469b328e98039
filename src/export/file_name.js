// At 4 bytes each, this stays within the 255 bytes that file systems allow.
const MAX_LABEL_LENGTH = 50;

/**
 * Returns "Dayleaf DATE LABEL.EXTENSION". `label` is the user's text, so only
 * its letters, digits and hyphens are kept.
 */
export function createFileName({date, label, extension}) {
  const words = (label ?? '')
    .normalize('NFC')
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*/gu);
  const safeLabel = [...(words ?? []).join(' ')]
    .slice(0, MAX_LABEL_LENGTH)
    .join('');
  return `${`Dayleaf ${date} ${safeLabel}`.trim()}.${extension}`;
}
