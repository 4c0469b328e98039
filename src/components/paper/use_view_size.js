import {useCallback, useLayoutEffect, useRef, useState} from 'react';

import {isShallowEqual} from './is_shallow_equal';

/**
 * Returns the size of the View that is given `viewRef` and `handleLayout`, or
 * null. It is measured on mounting, so that content of that size is in the
 * View's first frame.
 */
export function useViewSize() {
  const viewRef = useRef(null);
  const [viewSize, setViewSize] = useState(null);

  const updateSize = useCallback(({width, height}) => {
    // A screen that is covered by another may be laid out without a size.
    if (width > 0 && height > 0) {
      const size = {width, height};
      setViewSize(previous =>
        previous && isShallowEqual(previous, size) ? previous : size,
      );
    }
  }, []);

  useLayoutEffect(() => {
    viewRef.current.measure((x, y, width, height) =>
      updateSize({width, height}),
    );
  }, [updateSize]);

  return {
    viewSize,
    viewRef,
    handleLayout: ({nativeEvent}) => updateSize(nativeEvent.layout),
  };
}
