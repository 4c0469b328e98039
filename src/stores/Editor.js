import {types} from 'mobx-state-tree';

export const Editor = types.model('Editor').actions(() => ({
  async flush() {},
}));
