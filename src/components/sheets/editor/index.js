import {EarlierVersionsSheet} from './earlier_versions_sheet';
import {EntryDetailsSheet} from './entry_details_sheet';
import {PageOverviewSheet} from './page_overview_sheet';
import {PaperSheet} from './paper_sheet';

/** The payload of each is `{openEntry}`. */
export const EDITOR_SHEETS = {
  'earlier-versions': EarlierVersionsSheet,
  'entry-details': EntryDetailsSheet,
  'page-overview': PageOverviewSheet,
  paper: PaperSheet,
};
