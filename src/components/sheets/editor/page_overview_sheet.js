import {observer} from 'mobx-react';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {listPageThumbnails} from '../../../database/repositories/page_repository';
import {useJournalQuery} from '../../../stores/use_journal_query';
import {SPACING} from '../../../theme/tokens';
import {formatCount} from '../../../utils/format_count';
import {Banner} from '../../controls/banner';
import {Text} from '../../controls/text';
import {PageGrid} from '../../editor/overview/page_grid';
import {QueryState} from '../../editor/query_state';
import {Sheet, useCloseSheet} from '../sheet';

/** The entry's pages as thumbnails, to open or reorder. */
export const PageOverviewSheet = observer(function PageOverviewSheetView({
  payload: {openEntry},
}) {
  const closeSheet = useCloseSheet();
  const [hasMoveFailed, setHasMoveFailed] = useState(false);
  const {entryId, page, pageCount} = openEntry;
  const query = useJournalQuery(
    useCallback(session => listPageThumbnails(session, entryId), [entryId]),
  );

  function openPage(pageId) {
    openEntry.goToPage(openEntry.pageIds.indexOf(pageId));
    closeSheet();
  }

  async function movePage(pageId, pageIndex) {
    setHasMoveFailed(!(await openEntry.movePage(pageId, pageIndex)));
  }

  return (
    <Sheet
      title={formatCount(pageCount, 'page')}
      gestureEnabled={false}
      isScrollable={false}>
      <View style={styles.notes}>
        {pageCount > 1 && (
          <Text variant="caption" tone="textSecondary">
            Tap a page to open it. Hold and drag to move it.
          </Text>
        )}
        {hasMoveFailed && (
          <Banner
            isError
            message="The page couldn’t be moved. Storage may be full."
          />
        )}
      </View>
      {query.data ? (
        <PageGrid
          pages={query.data}
          openPageId={page.id}
          aspectRatio={page.width / page.height}
          onOpen={openPage}
          onMove={movePage}
        />
      ) : (
        <QueryState query={query} errorTitle="The pages couldn’t be loaded" />
      )}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  notes: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
