// The thumbnail format is specified in docs/ink.md.
import {strFromU8, strToU8} from 'fflate';

import {
  ByteReader,
  concatenateBytes,
  writeSigned,
  writeStrokeStyle,
  writeUnsigned,
} from './binary';
import {getCentreline, getStrokeBounds} from './centreline';
import {getSquaredDistanceToSegment} from './hit_test';
import {memoiseByObject, memoiseByRun} from './memoise';
import {isUnderInk} from './shapes';
import {UNITS_PER_POINT} from './stroke';

const SIGNATURE = [0x44, 0x4c, 0x54]; // "DLT"
const VERSION = 1;
const TOLERANCE = 1.2 * UNITS_PER_POINT;
const MAX_TEXT_LENGTH = 2400;
// In place of a vertex count, announces the style of the polylines that follow.
const STYLE_MARKER = 0;

/** Douglas-Peucker simplification. */
function simplifyNodes(nodes) {
  const kept = [nodes[0]];
  const pendingEnds = nodes.length > 1 ? [nodes.length - 1] : [];
  let start = 0;
  while (pendingEnds.length > 0) {
    const end = pendingEnds[pendingEnds.length - 1];
    let farthestIndex = null;
    let farthestDistance = TOLERANCE * TOLERANCE;
    for (let index = start + 1; index < end; index++) {
      const distance = getSquaredDistanceToSegment(
        nodes[index],
        nodes[start],
        nodes[end],
      );
      if (distance > farthestDistance) {
        farthestIndex = index;
        farthestDistance = distance;
      }
    }
    if (farthestIndex === null) {
      start = pendingEnds.pop();
      kept.push(nodes[start]);
    } else {
      pendingEnds.push(farthestIndex);
    }
  }
  return kept;
}

const encodePolyline = memoiseByObject(stroke => {
  const vertices = simplifyNodes(getCentreline(stroke).nodes);
  const bytes = [];
  writeUnsigned(bytes, vertices.length);
  let previousX = 0;
  let previousY = 0;
  for (const vertex of vertices) {
    const x = Math.round(vertex.x / UNITS_PER_POINT);
    const y = Math.round(vertex.y / UNITS_PER_POINT);
    writeSigned(bytes, x - previousX);
    writeSigned(bytes, y - previousY);
    previousX = x;
    previousY = y;
  }
  return Uint8Array.from(bytes);
});

/** Caches the part of a thumbnail that each of `strokes` contributes. */
export function precomputeThumbnail(strokes) {
  strokes.forEach(encodePolyline);
}

function hasSameStyle(first, second) {
  return (
    first.tool === second?.tool &&
    first.colour === second.colour &&
    first.width === second.width
  );
}

/** Returns the marker that `stroke` needs after `previousStroke`, if any. */
function encodeStyleChange(stroke, previousStroke) {
  if (hasSameStyle(stroke, previousStroke)) {
    return [];
  }
  const bytes = [STYLE_MARKER];
  writeStrokeStyle(bytes, stroke);
  return bytes;
}

/** `bytes` leaves out the first style, which the preceding section may have set. */
function encodeSection(strokes) {
  const parts = strokes.flatMap((stroke, index) => [
    encodeStyleChange(stroke, strokes[Math.max(0, index - 1)]),
    encodePolyline(stroke),
  ]);
  return {strokes, bytes: concatenateBytes(parts)};
}

const encodeRuns = memoiseByRun((run, height) => {
  const strokes = run.filter(stroke => getStrokeBounds(stroke).top < height);
  return {
    underInk: encodeSection(strokes.filter(isUnderInk)),
    ink: encodeSection(strokes.filter(stroke => !isUnderInk(stroke))),
  };
});

/**
 * Returns a page's thumbnail: simplified centrelines and the start of its text.
 * It holds no paper colours, and `lineSpacing` may be null.
 */
export function createThumbnail({
  strokes,
  typedText,
  width,
  height,
  lineSpacing,
}) {
  // A cut may split a surrogate pair, so a trailing high surrogate is dropped.
  const text = strToU8(
    typedText.slice(0, MAX_TEXT_LENGTH).replace(/[\uD800-\uDBFF]$/, ''),
  );
  const header = [...SIGNATURE, VERSION];
  [width, height, lineSpacing ?? 0, text.length].forEach(value =>
    writeUnsigned(header, Math.round(value)),
  );
  const runs = encodeRuns(strokes, height);
  const sections = [
    ...runs.map(run => run.underInk),
    ...runs.map(run => run.ink),
  ].filter(section => section.strokes.length > 0);
  const parts = sections.flatMap((section, index) => [
    encodeStyleChange(
      section.strokes[0],
      sections[index - 1]?.strokes.slice(-1)[0],
    ),
    section.bytes,
  ]);
  return concatenateBytes([header, text, ...parts]);
}

function readPolylinePath(reader, vertexCount) {
  let path = `M${reader.readSigned()} ${reader.readSigned()}`;
  for (let index = 1; index < vertexCount; index++) {
    path += `l${reader.readSigned()} ${reader.readSigned()}`;
  }
  // Gives a dot a length, without which some renderers omit its round caps.
  return `${path}h.01`;
}

/**
 * Returns `{width, height, lineSpacing, typedText, polylines}`, where each of
 * `polylines` is `{tool, colour, width, path}` with SVG path data, in page
 * points, to stroke. Throws an Error with code 'corrupt' or 'newerVersion'.
 */
export function decodeThumbnail(bytes) {
  const reader = new ByteReader(bytes);
  reader.readHeader(SIGNATURE, VERSION);
  const width = reader.readUnsigned();
  const height = reader.readUnsigned();
  const lineSpacing = reader.readUnsigned() || null;
  const typedText = strFromU8(reader.readBytes(reader.readUnsigned()));
  const polylines = [];
  while (reader.hasMore) {
    const vertexCount = reader.readUnsigned();
    if (vertexCount === STYLE_MARKER || polylines.length === 0) {
      polylines.push({...reader.readStrokeStyle(), path: ''});
    } else {
      const polyline = polylines[polylines.length - 1];
      polyline.path += readPolylinePath(reader, vertexCount);
    }
  }
  return {width, height, lineSpacing, typedText, polylines};
}
