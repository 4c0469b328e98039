import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useSharedValue, withSpring} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {clampToRange} from './viewport';

const TURN_SPRING = {duration: 240, dampingRatio: 1, overshootClamping: true};
// A swipe turns the page if, continued for PROJECTION_SECONDS, it would cover
// TURN_SHARE of the view's width.
const TURN_SHARE = 0.3;
const PROJECTION_SECONDS = 0.15;
const MIN_TURN_DISTANCE = 32;
const EDGE_RESISTANCE = 0.25;

export function dragPager(pager, changeX) {
  'worklet';
  const {position, number, width} = pager;
  const next = position.get() - changeX / width;
  const hasNeighbour = next > number ? pager.hasNext : pager.hasPrevious;
  const resisted = position.get() - (changeX / width) * EDGE_RESISTANCE;
  position.set(
    clampToRange(hasNeighbour ? next : resisted, [number - 1, number + 1]),
  );
}

/** Ends a swipe. A `velocityX` of null abandons it. */
export function releasePager(pager, velocityX) {
  'worklet';
  const {position, number, width} = pager;
  const offset = position.get() - number;
  const direction = Math.sign(offset);
  const projected = offset - ((velocityX ?? 0) * PROJECTION_SECONDS) / width;
  const shouldTurn =
    velocityX !== null &&
    (direction > 0 ? pager.hasNext : pager.hasPrevious) &&
    Math.abs(offset) * width > MIN_TURN_DISTANCE &&
    projected * direction > TURN_SHARE;
  position.set(withSpring(number + (shouldTurn ? direction : 0), TURN_SPRING));
  if (shouldTurn) {
    scheduleOnRN(pager.turnPage, direction);
  }
}

/**
 * Returns the state of the horizontal strip of pages. `position` is the page
 * number at the view's left edge, fractional during a turn.
 */
export function usePager({page, hasPrevious, hasNext, width, onTurnPage}) {
  const {id, number} = page;
  const position = useSharedValue(number);
  const [turnCount, setTurnCount] = useState(0);

  const turnPage = useCallback(
    async direction => {
      try {
        await onTurnPage(direction);
      } finally {
        // Slides back if the owner did not open the neighbour.
        setTurnCount(count => count + 1);
      }
    },
    [onTurnPage],
  );

  const previousRef = useRef({id, number});
  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = {id, number};
    const isRenumbered = previous.id === id && previous.number !== number;
    const isJump = isRenumbered || Math.abs(previous.number - number) > 1;
    position.set(isJump ? number : withSpring(number, TURN_SPRING));
  }, [id, number, position, turnCount]);

  return useMemo(
    () => ({position, number, width, hasPrevious, hasNext, turnPage}),
    [position, number, width, hasPrevious, hasNext, turnPage],
  );
}
