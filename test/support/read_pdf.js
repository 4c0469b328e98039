// Reads PDF bytes with poppler-utils, which shares no code with the writer.
import {spawnSync} from 'node:child_process';
import {PNG} from 'pngjs';

const WORD =
  /<word xMin="(.*?)" yMin="(.*?)" xMax="(.*?)" yMax="(.*?)">(.*?)<\/word>/g;

/** Poppler repairs a malformed file with a warning, so a warning is an error. */
function runPoppler(command, commandArguments, pdf) {
  const {error, stderr, stdout} = spawnSync(command, commandArguments, {
    input: pdf,
    maxBuffer: Infinity,
  });
  if (error || stderr.length > 0) {
    throw new Error(`${command} failed: ${error ?? stderr}`);
  }
  return stdout;
}

/** Returns each sheet's non-empty lines of text, in the order drawn. */
export function readSheetLines(pdf) {
  return runPoppler('pdftotext', ['-raw', '-', '-'], pdf)
    .toString()
    .replace(/[\u202A-\u202E]/g, '')
    .split('\f')
    .slice(0, -1)
    .map(sheet => sheet.split('\n').filter(Boolean));
}

/** Returns `{width, height, words}` for each sheet, measured from its top left. */
export function readSheets(pdf) {
  const html = runPoppler('pdftotext', ['-bbox', '-', '-'], pdf).toString();
  return [
    ...html.matchAll(/<page width="(.*?)" height="(.*?)">(.*?)<\/page>/gs),
  ].map(([, width, height, content]) => ({
    width: Number(width),
    height: Number(height),
    words: [...content.matchAll(WORD)].map(match => {
      const [left, top, right, bottom] = match.slice(1, 5).map(Number);
      return {text: match[5], left, top, right, bottom};
    }),
  }));
}

/** Returns the bookmarks as `{sheetNumber, title}`. */
export function readBookmarks(pdf) {
  const xml = runPoppler(
    'pdftohtml',
    ['-xml', '-i', '-stdout', '-', 'unused'],
    pdf,
  ).toString();
  return [...xml.matchAll(/<item page="(\d+)">(.*?)<\/item>/g)].map(
    ([, sheetNumber, title]) => ({sheetNumber: Number(sheetNumber), title}),
  );
}

export function countImages(pdf) {
  const rows = runPoppler('pdfimages', ['-list', '-'], pdf).toString();
  return rows.split('\n').filter(row => / image /.test(row)).length;
}

/**
 * Renders the page on a sheet, without the heading above it, at `scale` pixels
 * a point. Returns a PNG object.
 */
export function renderPage(pdf, {sheetNumber = 1, height, scale = 1}) {
  const headingHeight = readSheets(pdf)[sheetNumber - 1].height - height;
  const options = {
    f: sheetNumber,
    l: sheetNumber,
    r: 72 * scale,
    y: headingHeight * scale,
    H: height * scale,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `-${name}`,
    String(value),
  ]);
  return PNG.sync.read(runPoppler('pdftoppm', ['-png', ...flags, '-'], pdf));
}

/** Returns `[red, green, blue]` of one pixel of a PNG object. */
export function getPixel({width, data}, x, y) {
  const offset = 4 * (Math.round(y) * width + Math.round(x));
  return [...data.subarray(offset, offset + 3)];
}
