import {useFocusEffect} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react';
import {isAlive} from 'mobx-state-tree';
import {useCallback, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {useKeyboardInset} from '../../utils/use_keyboard_inset';
import {ReadFailure} from './read_failure';

// Otherwise an entry added at the top would be inserted above the viewport.
const CONTENT_POSITION = {disabled: true};

/**
 * Shows `data` from `store`, a PagedList, below `header`, or `emptyState` if
 * there is none. Other props go to FlashList.
 */
export const PagedFlashList = observer(function PagedFlashListView({
  store,
  data,
  header,
  emptyState,
  ...props
}) {
  useFocusEffect(
    useCallback(() => {
      store.setVisible(true);
      return () => isAlive(store) && store.setVisible(false);
    }, [store]),
  );

  const keyboardInset = useKeyboardInset();
  const listRef = useRef(null);
  const criteriaKey = JSON.stringify(store.loadedCriteria);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [criteriaKey]);

  if (store.hasFailed || data.length === 0) {
    return (
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.emptyContent,
          {paddingBottom: keyboardInset},
        ]}>
        {header}
        {store.hasFailed ? (
          <ReadFailure onRetry={() => store.refresh()} />
        ) : (
          store.isEmpty && emptyState
        )}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={data}
      tabIndex={0}
      ListHeaderComponent={header}
      onEndReached={() => store.loadMore()}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
});

const styles = StyleSheet.create({
  emptyContent: {flexGrow: 1},
  content: {paddingBottom: SPACING.xl},
});
