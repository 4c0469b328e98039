import fontkit from '@pdf-lib/fontkit';
import {PDFString} from 'pdf-lib';
import {concatenateBytes} from '../../ink/binary';

// PDF measures glyphs in thousandths of the font size.
const GLYPH_UNITS = 1000;
const MAX_CMAP_BLOCK_LENGTH = 100;
const NONSYMBOLIC_SERIF_FLAGS = 34;
const SUBSET_TAG = 'DAYLEF';
// Soft hyphens, joiners and direction marks, which only the system interprets.
const FORMAT_CHARACTER = /\p{Cf}/u;

const formatHex = value => value.toString(16).padStart(4, '0');

function formatUtf16(text) {
  return text
    .split('')
    .map(unit => formatHex(unit.charCodeAt(0)))
    .join('');
}

function createUnicodeMap(characters) {
  const rows = characters.map(
    ({text}, code) => `<${formatHex(code)}> <${formatUtf16(text)}>`,
  );
  const blocks = [];
  while (rows.length > 0) {
    const block = rows.splice(0, MAX_CMAP_BLOCK_LENGTH);
    blocks.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo <</Registry (Adobe) /Ordering (UCS) /Supplement 0>> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

function encodeSubset(subset) {
  return new Promise((resolve, reject) => {
    const parts = [];
    subset
      .encodeStream()
      .on('data', part => parts.push(part))
      .on('end', () => resolve(concatenateBytes(parts)))
      .on('error', reject);
  });
}

/**
 * The document's font. pdf-lib's own embedder drops kerning, which would move
 * typed words away from the ink around them, and cannot make a character
 * searchable unless the font has a glyph for it.
 *
 * A run is `{operands, width}`: the array contents for the TJ operator, and the
 * advance as a multiple of the font size.
 */
export function createFont(fontBytes) {
  const font = fontkit.create(fontBytes);
  const scale = GLYPH_UNITS / font.unitsPerEm;
  const subset = font.createSubset();
  const spaceGlyph = font.glyphForCodePoint(' '.codePointAt(0));
  // Indexed by character code; code 0 is the missing glyph.
  const characters = [{glyphIndex: 0, width: 0, text: '\uFFFD'}];
  const codes = new Map();
  const runsByWord = new Map();

  function encodeGlyph(glyph, text) {
    const key = `${glyph.id} ${text}`;
    if (!codes.has(key)) {
      codes.set(key, formatHex(characters.length));
      characters.push({
        glyphIndex: subset.includeGlyph(glyph),
        width: glyph.advanceWidth * scale,
        text,
      });
    }
    return codes.get(key);
  }

  function shapeWord(word) {
    const isCovered = [...word].every(character =>
      font.hasGlyphForCodePoint(character.codePointAt(0)),
    );
    if (!isCovered || FORMAT_CHARACTER.test(word)) {
      return null;
    }
    const {glyphs, positions, advanceWidth} = font.layout(word);
    if (positions.some(({xOffset, yOffset}) => xOffset || yOffset)) {
      return null;
    }
    const operands = glyphs.map((glyph, index) => {
      const code = encodeGlyph(
        glyph,
        String.fromCodePoint(...glyph.codePoints),
      );
      const kerning = (glyph.advanceWidth - positions[index].xAdvance) * scale;
      return `<${code}>${kerning || ''}`;
    });
    return {operands: operands.join(''), width: advanceWidth / font.unitsPerEm};
  }

  return {
    /** Returns the run that draws `text`, or null if the font cannot. */
    shapeText(text) {
      const run = {operands: '', width: 0};
      for (const word of text.match(/[^ ]+ *| +/g) ?? []) {
        if (!runsByWord.has(word)) {
          runsByWord.set(word, shapeWord(word));
        }
        const wordRun = runsByWord.get(word);
        if (!wordRun) {
          return null;
        }
        run.operands += wordRun.operands;
        run.width += wordRun.width;
      }
      return run;
    },

    /** Returns a run of blank glyphs that a reader extracts as `text`. */
    encodeBlankText(text) {
      const textCodes = [...text].map(character =>
        encodeGlyph(spaceGlyph, character),
      );
      return {
        operands: `<${textCodes.join('')}>`,
        width: (textCodes.length * spaceGlyph.advanceWidth) / font.unitsPerEm,
      };
    },

    /** Adds the glyphs used so far to `writer`, and returns the font dictionary. */
    async embed({addObject, addStream, context}) {
      const name = `${SUBSET_TAG}+${font.postscriptName}`;
      const {minX, minY, maxX, maxY} = font.bbox;
      const fontFile = await encodeSubset(subset);
      const descriptor = addObject({
        Type: 'FontDescriptor',
        FontName: name,
        Flags: NONSYMBOLIC_SERIF_FLAGS,
        FontBBox: [minX, minY, maxX, maxY].map(value => value * scale),
        ItalicAngle: font.italicAngle,
        Ascent: font.ascent * scale,
        Descent: font.descent * scale,
        CapHeight: font.capHeight * scale,
        StemV: 0,
        FontFile2: addStream(fontFile, {Length1: fontFile.length}),
      });
      const glyphIndices = characters.flatMap(({glyphIndex}) => [
        glyphIndex >> 8,
        glyphIndex & 255,
      ]);
      const descendant = addObject({
        Type: 'Font',
        Subtype: 'CIDFontType2',
        BaseFont: name,
        CIDSystemInfo: {
          Registry: PDFString.of('Adobe'),
          Ordering: PDFString.of('Identity'),
          Supplement: 0,
        },
        FontDescriptor: descriptor,
        W: [0, characters.map(({width}) => width)],
        CIDToGIDMap: addStream(Uint8Array.from(glyphIndices)),
      });
      return context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: name,
        Encoding: 'Identity-H',
        DescendantFonts: [descendant],
        ToUnicode: addStream(createUnicodeMap(characters)),
      });
    },
  };
}
