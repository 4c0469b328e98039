import {useStores} from '../../../stores/stores_context';
import {CollectionList} from '../../library/collection_list';
import {Sheet, useCloseSheet} from '../sheet';

/** The phone's counterpart of the sidebar. */
export function CollectionsSheet() {
  const {library} = useStores();
  const closeSheet = useCloseSheet();

  function openCollection(collectionId) {
    library.openCollection(collectionId);
    closeSheet();
  }

  return (
    <Sheet title="Your journal">
      <CollectionList onSelect={openCollection} />
    </Sheet>
  );
}
