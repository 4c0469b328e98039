import Trash from 'lucide-react-native/icons/trash';
import {useCallback, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {IconButton} from '../controls/icon_button';

const ACTION_WIDTH = 72;
const FULL_SWIPE_DISTANCE = 220;

function TrashAction({translation, onFullSwipeChange, onPress}) {
  useAnimatedReaction(
    () => translation.value < -FULL_SWIPE_DISTANCE,
    (isFullSwipe, wasFullSwipe) => {
      if (isFullSwipe !== wasFullSwipe) {
        scheduleOnRN(onFullSwipeChange, isFullSwipe);
      }
    },
  );
  const animatedStyle = useAnimatedStyle(() => {
    const scale = interpolate(
      -translation.value,
      [0, ACTION_WIDTH, FULL_SWIPE_DISTANCE - 20, FULL_SWIPE_DISTANCE],
      [0, 1.15, 1.15, 1.4],
      'clamp',
    );
    return {opacity: Math.min(1, scale), transform: [{scale}]};
  });
  return (
    <Animated.View style={animatedStyle}>
      <IconButton
        label="Move to Trash"
        icon={Trash}
        variant="danger"
        onPress={onPress}
      />
    </Animated.View>
  );
}

/**
 * A short swipe to the left reveals a Trash button and a full swipe calls
 * `onTrash` directly. `openRowRef` holds the list's one open row.
 *
 * It must contain a native menu rather than be inside one: the pan then cancels
 * the menu's long press, and the button is outside the menu's touch area.
 */
export function SwipeToTrash({entryId, openRowRef, onTrash, style, children}) {
  const swipeableRef = useRef(null);
  const isFullSwipeRef = useRef(false);
  const [swipedEntryId, setSwipedEntryId] = useState(null);
  const isSwiped = swipedEntryId === entryId;

  // The list recycles this component for another entry.
  useEffect(() => {
    if (swipedEntryId !== null && swipedEntryId !== entryId) {
      swipeableRef.current.reset();
      setSwipedEntryId(null);
    }
  }, [entryId, swipedEntryId]);

  const handleFullSwipeChange = useCallback(isFullSwipe => {
    isFullSwipeRef.current = isFullSwipe;
  }, []);

  function handleSwipeStart() {
    if (openRowRef.current !== swipeableRef) {
      openRowRef.current?.current?.close();
    }
    openRowRef.current = swipeableRef;
    isFullSwipeRef.current = false;
    setSwipedEntryId(entryId);
  }

  async function trashEntry() {
    await onTrash();
    // Undo may bring the entry back to this same row.
    swipeableRef.current?.reset();
    setSwipedEntryId(null);
  }

  const renderAction = (_, translation) => (
    <View style={styles.action}>
      {isSwiped && (
        <TrashAction
          translation={translation}
          onFullSwipeChange={handleFullSwipeChange}
          onPress={trashEntry}
        />
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      enableTrackpadTwoFingerGesture
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableWillOpen={() => isFullSwipeRef.current && trashEntry()}
      onSwipeableClose={() => setSwipedEntryId(null)}
      childrenContainerStyle={style}>
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: ACTION_WIDTH,
    justifyContent: 'center',
    alignItems: 'flex-start',
  },
});
