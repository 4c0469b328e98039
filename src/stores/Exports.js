import {types} from 'mobx-state-tree';

export const Exports = types.model('Exports');
