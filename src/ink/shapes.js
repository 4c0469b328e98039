// A shape is `{path, colour, opacity}`: SVG path data to fill with the nonzero
// rule. Paths use only the commands M, l, q and z, with integer coordinates;
// multiply them by PATH_SCALE for page points.
import {getCentreline} from './centreline';
import {getHighlighterOpacity, resolveStrokeColour} from './colours';
import {createGrainPath} from './grain';
import {memoiseByObject} from './memoise';
import {createOutlinePath} from './outline';
import {UNITS_PER_POINT} from './stroke';

export const PATH_SCALE = 1 / UNITS_PER_POINT;

const SOLID_FILLS = [{createPath: createOutlinePath, getOpacity: () => 1}];

/** The fills that make up a stroke of each tool, from bottom to top. */
export const TOOL_FILLS = {
  pen: SOLID_FILLS,
  pencil: [
    {createPath: createOutlinePath, getOpacity: () => 0.36},
    {createPath: createGrainPath, getOpacity: () => 0.66},
  ],
  highlighter: [
    {createPath: createOutlinePath, getOpacity: getHighlighterOpacity},
  ],
  eraser: [],
  whiteInk: SOLID_FILLS,
};

const getStrokePaths = memoiseByObject(stroke =>
  TOOL_FILLS[stroke.tool].map(({createPath}) =>
    createPath(getCentreline(stroke).nodes),
  ),
);

export function isUnderInk({tool}) {
  return tool === 'highlighter';
}

/** Returns highlighter strokes, then the others, each in the order written. */
export function sortForDrawing(strokes) {
  return [
    ...strokes.filter(isUnderInk),
    ...strokes.filter(stroke => !isUnderInk(stroke)),
  ];
}

/**
 * Returns the shapes that draw `strokes` on `pageColour`, in drawing order.
 * Consecutive opaque strokes of one colour share a shape.
 */
export function getInkShapes(strokes, pageColour) {
  const shapes = [];
  for (const stroke of sortForDrawing(strokes)) {
    const colour = resolveStrokeColour(stroke, pageColour);
    getStrokePaths(stroke).forEach((path, index) => {
      const opacity = TOOL_FILLS[stroke.tool][index].getOpacity(pageColour);
      const previous = shapes[shapes.length - 1];
      if (
        opacity === 1 &&
        previous?.opacity === 1 &&
        previous.colour === colour
      ) {
        previous.path += path;
      } else if (path !== '') {
        shapes.push({path, colour, opacity});
      }
    });
  }
  return shapes;
}
