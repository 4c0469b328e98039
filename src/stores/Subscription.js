import {types} from 'mobx-state-tree';

export const Subscription = types.model('Subscription');
