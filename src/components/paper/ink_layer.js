import {memo, useCallback, useSyncExternalStore} from 'react';

import {getCellKey} from '../../ink/grid';
import {TILE_SIZE} from '../../ink/page_ink';
import {getInkShapes} from '../../ink/shapes';
import {InkShapes, InkSvg} from './ink_svg';
import {isShallowEqual} from './is_shallow_equal';

const InkChunk = memo(function InkChunk({chunk, pageColour}) {
  return <InkShapes shapes={getInkShapes(chunk.strokes, pageColour)} />;
});

const ChunkSvg = memo(
  function ChunkSvg({chunks, left, top, size, scale, pageColour}) {
    if (chunks.length === 0) {
      return null;
    }
    const bounds = {left, top, right: left + size, bottom: top + size};
    return (
      <InkSvg bounds={bounds} scale={scale}>
        {chunks.map(chunk => (
          <InkChunk key={chunk.key} chunk={chunk} pageColour={pageColour} />
        ))}
      </InkSvg>
    );
  },
  (previous, next) =>
    isShallowEqual(previous.chunks, next.chunks) &&
    isShallowEqual({...previous, chunks: null}, {...next, chunks: null}),
);

/**
 * One square of the page: a whole tile or, when zoomed in, a part of one. The
 * chunk being written has its own Svg, so a stroke does not redraw the others.
 */
const InkSquare = memo(function InkSquare({ink, ...squareProps}) {
  const {left, top} = squareProps;
  const tileKey = getCellKey(
    Math.floor(left / TILE_SIZE),
    Math.floor(top / TILE_SIZE),
  );
  const subscribe = useCallback(
    listener => ink.subscribeToTile(tileKey, listener),
    [ink, tileKey],
  );
  const chunks = useSyncExternalStore(subscribe, () => ink.getTile(tileKey));
  if (chunks.length === 0) {
    return null;
  }
  const splitIndex = ink.isRecent(chunks[chunks.length - 1])
    ? -1
    : chunks.length;
  return (
    <>
      <ChunkSvg chunks={chunks.slice(0, splitIndex)} {...squareProps} />
      <ChunkSvg chunks={chunks.slice(splitIndex)} {...squareProps} />
    </>
  );
});

/** The committed strokes in `region`. A change redraws only its own squares. */
export const InkLayer = memo(function InkLayer({ink, region, pageColour}) {
  const {step, rasterScale} = region;
  const squares = [];
  for (let top = region.top; top < region.bottom; top += step) {
    for (let left = region.left; left < region.right; left += step) {
      squares.push(
        <InkSquare
          key={`${left},${top}`}
          ink={ink}
          left={left}
          top={top}
          size={step}
          scale={rasterScale}
          pageColour={pageColour}
        />,
      );
    }
  }
  return squares;
});
