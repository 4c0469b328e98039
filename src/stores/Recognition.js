import {types} from 'mobx-state-tree';

export const Recognition = types.model('Recognition');
