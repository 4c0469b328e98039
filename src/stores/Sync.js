import {types} from 'mobx-state-tree';

export const Sync = types.model('Sync');
