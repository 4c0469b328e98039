import {destroy} from 'mobx-state-tree';
import {Lifecycle} from '../../src/stores/Lifecycle';

let lifecycle;

beforeEach(() => {
  jest.useFakeTimers({now: new Date(2027, 0, 11, 23, 59)});
  lifecycle = Lifecycle.create();
  lifecycle.start();
});

afterEach(() => {
  destroy(lifecycle);
  jest.useRealTimers();
});

test('today changes at local midnight', () => {
  jest.advanceTimersByTime(60_000);

  expect(lifecycle.today).toBe('2027-01-12');
});

test('today is refreshed on resume', () => {
  lifecycle.setAppState('background');
  jest.setSystemTime(new Date(2027, 0, 14, 8));

  lifecycle.setAppState('active');

  expect(lifecycle.today).toBe('2027-01-14');
});
