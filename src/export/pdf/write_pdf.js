import {PDFHexString, PDFString} from 'pdf-lib';
import {decodeStrokes} from '../../ink/codec';
import {getLineSpacing, TEXT_FONT} from '../../ink/page_layout';
import {isDecodingError} from '../../utils/coded_error';
import {visitPages} from '../visit_pages';
import {createCanvas} from './canvas';
import {createFont} from './font';
import {drawHeading} from './heading';
import {createObjectWriter} from './object_writer';
import {writeOutline} from './outline';
import {paginate} from './pagination';
import {locateRecognisedLines} from './recognised_text';
import {drawSheet, getTextColumn} from './sheet';
import {createTypesetter} from './typesetter';

/** An undecodable `strokesBlob` affects its own page only. */
function readInk(strokesBlob) {
  try {
    return {strokes: decodeStrokes(strokesBlob), hasUnreadableInk: false};
  } catch (error) {
    if (!isDecodingError(error)) {
      throw error;
    }
    return {strokes: [], hasUnreadableInk: true};
  }
}

/**
 * Writes the pages of `scope` to `output`, one sheet at a time. Returns
 * `{unreadablePageCount}`, the pages whose handwriting is missing.
 */
export async function writePdf({
  database,
  services,
  scope,
  paper,
  title,
  job,
  output,
}) {
  const writer = await createObjectWriter(output);
  const {context} = writer;
  const font = createFont(await services.fonts.readFont(TEXT_FONT));
  const {textRenderer} = services;
  const typesetter = createTypesetter({font, textRenderer, paper, job});
  const pageTreeRef = context.nextRef();
  const fontRef = context.nextRef();
  const sheetRefs = [];
  const bookmarks = [];
  let unreadablePageCount = 0;

  async function writeSheet(entry, page, sheet) {
    const canvas = createCanvas(writer, page.height);
    const drawing = {entry, page, sheet, paper, typesetter, job};
    const isFirstOfEntry = page.number === 1 && sheet.offset === 0;
    const headingHeight = isFirstOfEntry
      ? await drawHeading(canvas, drawing)
      : 0;
    await drawSheet(canvas, drawing);
    const sheetRef = writer.addObject({
      Type: 'Page',
      Parent: pageTreeRef,
      MediaBox: [0, 0, page.width, page.height + headingHeight],
      ...canvas.finish(fontRef),
    });
    sheetRefs.push(sheetRef);
    if (isFirstOfEntry) {
      bookmarks.push({entry, sheetRef});
    }
    await writer.flush();
  }

  await visitPages({database, scope, job}, async visited => {
    const page = {
      ...visited.page,
      ...readInk(visited.page.strokesBlob),
      number: visited.number,
      lineSpacing: getLineSpacing(visited.page, paper),
    };
    unreadablePageCount += page.hasUnreadableInk ? 1 : 0;
    const lines = await typesetter.breakLines(
      page.typedText,
      getTextColumn(page),
    );
    await job.checkpoint();
    const recognisedLines = locateRecognisedLines(page);
    const content = {lines, strokes: page.strokes, recognisedLines};
    for (const sheet of await paginate(page, content, job)) {
      await writeSheet(visited.entry, page, sheet);
    }
  });

  context.assign(fontRef, await font.embed(writer));
  context.assign(
    pageTreeRef,
    context.obj({Type: 'Pages', Kids: sheetRefs, Count: sheetRefs.length}),
  );
  const outline = bookmarks.length > 1 && {
    Outlines: await writeOutline(writer, bookmarks, job),
    PageMode: 'UseOutlines',
  };
  await writer.finish({
    Root: writer.addObject({Type: 'Catalog', Pages: pageTreeRef, ...outline}),
    Info: writer.addObject({
      Title: PDFHexString.fromText(title),
      Creator: PDFString.of('Dayleaf'),
      CreationDate: PDFString.fromDate(new Date(database.getTime())),
    }),
  });
  return {unreadablePageCount};
}
