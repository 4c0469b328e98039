import {types} from 'mobx-state-tree';

export const Library = types.model('Library');
