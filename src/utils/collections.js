// A collection is a list of entries in the Library. Its id is one of these
// constants or the id of a folder.
export const ALL_PAGES = 'all';
export const UNFILED = 'unfiled';
export const TRASH = 'trash';

export const COLLECTION_NAMES = {
  [ALL_PAGES]: 'All pages',
  [UNFILED]: 'Unfiled',
  [TRASH]: 'Trash',
};

export function isFolderId(collectionId) {
  return !(collectionId in COLLECTION_NAMES);
}
