import {getParent} from 'mobx-state-tree';
import {listResponses} from '../../../database/queries/prompt_queries';
import {PagedList} from '../PagedList';

/** The responses of a PromptFeed's source, outside Trash. */
export const ResponseArchive = PagedList.named('ResponseArchive')
  .volatile(() => ({batchSize: 24}))
  .views(self => ({
    get criteria() {
      return {source: getParent(self).source};
    },

    /** `{date, entries}` for each date, newest first. */
    get days() {
      const days = [];
      for (const entry of self.entries) {
        if (days[days.length - 1]?.date !== entry.date) {
          days.push({date: entry.date, entries: []});
        }
        days[days.length - 1].entries.push(entry);
      }
      return days;
    },
  }))
  .actions(() => ({
    readEntries: (session, {criteria, lastEntry, limit}) =>
      listResponses(session, {...criteria, lastEntry, limit}),
  }));
