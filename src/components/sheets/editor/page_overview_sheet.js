import {observer} from 'mobx-react';
import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {listPageThumbnails} from '../../../database/repositories/page_repository';
import {useJournalQuery} from '../../../stores/use_journal_query';
import {SPACING} from '../../../theme/tokens';
import {formatCount} from '../../../utils/format_count';
import {Text} from '../../controls/text';
import {PageGrid} from '../../editor/overview/page_grid';
import {QueryState} from '../../editor/query_state';
import {Sheet, useCloseSheet} from '../sheet';

/** The entry's pages as thumbnails, to open or reorder. */
export const PageOverviewSheet = observer(function PageOverviewSheetView({
  payload: {openEntry},
}) {
  const closeSheet = useCloseSheet();
  const {entryId, page, pageCount} = openEntry;
  const query = useJournalQuery(
    useCallback(session => listPageThumbnails(session, entryId), [entryId]),
  );

  function openPage(pageId) {
    openEntry.goToPage(openEntry.pageIds.indexOf(pageId));
    closeSheet();
  }

  return (
    <Sheet
      title={formatCount(pageCount, 'page')}
      gestureEnabled={false}
      isScrollable={false}>
      {pageCount > 1 && !query.error && (
        <Text variant="caption" tone="textSecondary" style={styles.hint}>
          Tap a page to open it. Hold and drag to move it.
        </Text>
      )}
      {query.data ? (
        <PageGrid
          pages={query.data}
          openPageId={page.id}
          aspectRatio={page.width / page.height}
          onOpen={openPage}
          onMove={openEntry.movePage}
        />
      ) : (
        <QueryState query={query} errorTitle="The pages couldn’t be loaded" />
      )}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  hint: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
});
