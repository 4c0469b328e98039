import {types} from 'mobx-state-tree';
import {PromptFeed} from './models/prompts/PromptFeed';

/** The state of the Guided and Yesterday tabs, by source. */
export const Prompts = types
  .model('Prompts', {
    guided: types.optional(PromptFeed, {source: 'guided'}),
    yesterday: types.optional(PromptFeed, {source: 'yesterday'}),
  })
  .actions(self => ({
    start() {
      self.guided.archive.start();
      self.yesterday.archive.start();
    },
  }));
