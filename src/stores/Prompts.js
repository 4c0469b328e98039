import {types} from 'mobx-state-tree';

export const Prompts = types.model('Prompts');
