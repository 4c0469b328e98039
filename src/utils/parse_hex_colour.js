import {colord} from 'colord';

/** Returns `#RRGGBB` for three or six typed hex digits, with or without `#`, or null. */
export function parseHexColour(text) {
  const match = /^#?((?:[0-9a-f]{3}){1,2})$/i.exec(text.trim());
  return match && colord(`#${match[1]}`).toHex().toUpperCase();
}
