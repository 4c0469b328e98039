import {observer} from 'mobx-react';
import {useCallback, useState} from 'react';
import {View} from 'react-native';
import {getPageVersion} from '../../../database/repositories/page_version_repository';
import {decodeStrokes} from '../../../ink/codec';
import {useStores} from '../../../stores/stores_context';
import {useJournalQuery} from '../../../stores/use_journal_query';
import {Banner} from '../../controls/banner';
import {Card} from '../../controls/card';
import {PagePreview} from '../../paper/page_preview';
import {QueryState} from '../query_state';
import {VersionSummary} from './version_row';

async function readVersion(session, versionId) {
  const version = await getPageVersion(session, versionId);
  try {
    return version && {...version, strokes: decodeStrokes(version.strokesBlob)};
  } catch {
    return {...version, strokes: [], isInkUnreadable: true};
  }
}

/** An earlier version at full width, read-only. */
export const VersionPreview = observer(function VersionPreviewView({
  version,
  isRestoring,
}) {
  const {paper} = useStores().settings;
  const [width, setWidth] = useState(0);
  const query = useJournalQuery(
    useCallback(session => readVersion(session, version.id), [version.id]),
    {isEnabled: !isRestoring},
  );
  return (
    <>
      <VersionSummary version={version} />
      {query.data?.isInkUnreadable && (
        <Banner
          isError
          message="The handwriting in this version can’t be shown."
        />
      )}
      {query.data ? (
        <Card>
          <View
            tabIndex={0}
            onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
            {width > 0 && (
              <PagePreview page={query.data} paper={paper} width={width} />
            )}
          </View>
        </Card>
      ) : (
        <QueryState query={query} errorTitle="The version couldn’t be loaded" />
      )}
    </>
  );
});
