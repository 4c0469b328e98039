import {strToU8, zlibSync} from 'fflate';
import {
  PDFContext,
  PDFCrossRefSection,
  PDFHeader,
  PDFRef,
  PDFTrailer,
  PDFTrailerDict,
} from 'pdf-lib';

// Higher levels take longer and barely shrink path data.
const COMPRESSION_LEVEL = 1;

/**
 * Serialises pdf-lib's objects to `output` as they are finished. pdf-lib's own
 * writer needs the whole document in memory, twice.
 */
export async function createObjectWriter(output) {
  const context = PDFContext.create();
  const offsetsByObjectNumber = [];

  async function writeItem(prefix, item, suffix) {
    const start = strToU8(prefix);
    const end = strToU8(suffix);
    const bytes = new Uint8Array(
      start.length + item.sizeInBytes() + end.length,
    );
    bytes.set(start);
    item.copyBytesInto(bytes, start.length);
    bytes.set(end, bytes.length - end.length);
    await output.write(bytes);
  }

  /** Writes the objects in `context` and releases them. */
  async function flush() {
    for (const [ref, object] of context.enumerateIndirectObjects()) {
      offsetsByObjectNumber[ref.objectNumber] = output.length;
      await writeItem(`${ref.objectNumber} 0 obj\n`, object, '\nendobj\n');
      context.delete(ref);
    }
  }

  await writeItem('', PDFHeader.forVersion(1, 7), '\n');

  return {
    context,
    flush,

    /** Takes a literal as `context.obj` does, and returns its reference. */
    addObject: literal => context.register(context.obj(literal)),

    /** Takes bytes or ASCII text, and returns the stream's reference. */
    addStream(content, dictionary = {}) {
      const bytes = typeof content === 'string' ? strToU8(content) : content;
      return context.register(
        context.stream(zlibSync(bytes, {level: COMPRESSION_LEVEL}), {
          ...dictionary,
          Filter: 'FlateDecode',
        }),
      );
    },

    /** Ends the file. `trailer` holds the references `Root` and `Info`. */
    async finish(trailer) {
      await flush();
      const tableOffset = output.length;
      const table = PDFCrossRefSection.create();
      offsetsByObjectNumber.forEach((offset, objectNumber) =>
        table.addEntry(PDFRef.of(objectNumber), offset),
      );
      const Size = context.largestObjectNumber + 1;
      await writeItem('', table, '\n');
      await writeItem(
        '',
        PDFTrailerDict.of(context.obj({...trailer, Size})),
        '\n',
      );
      await writeItem(
        '',
        PDFTrailer.forLastCrossRefSectionOffset(tableOffset),
        '\n',
      );
    },
  };
}
