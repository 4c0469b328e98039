import {types} from 'mobx-state-tree';

export const Search = types.model('Search');
