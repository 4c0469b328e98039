// Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel marks and
// variation selectors. Other combining marks, such as Devanagari vowel signs,
// spell a different word and are kept.
const OPTIONAL_MARKS =
  /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u0670\ufe00-\ufe0f]/g;

// Characters that Unicode normalisation does not decompose.
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
};
const REPLACED_CHARACTERS = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

/** Returns `text` without case, accents, typographic quotes or line breaks. */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(REPLACED_CHARACTERS, character => REPLACEMENTS[character])
    .replace(/[\s\0]+/g, ' ')
    .normalize('NFC');
}
