import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, DeviceEventEmitter, Platform} from 'react-native';
import {Touchable} from '../../src/components/controls/touchable';
import {
  drawStroke,
  openNewPage,
  waitUntilSaved,
} from '../support/render_editor';

// Counts the renders of every control.
jest.mock('../../src/components/controls/touchable', () => ({
  Touchable: jest.fn(),
}));
const {Touchable: ActualTouchable} = jest.requireActual(
  '../../src/components/controls/touchable',
);

const pressMode = name => fireEvent.press(screen.getByRole('radio', {name}));

beforeEach(() => Touchable.mockImplementation(ActualTouchable));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a stroke and its save render no control again', async () => {
  await openNewPage();
  drawStroke(200);
  await waitUntilSaved();
  Touchable.mockClear();
  drawStroke(300);
  await waitUntilSaved();
  expect(Touchable).not.toHaveBeenCalled();
});

test.each([
  ['ios', 'keyboardWillShow'],
  ['android', 'keyboardDidShow'],
])('the toolbar sits above the %s keyboard', async (platform, eventName) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await openNewPage();
  pressMode('Type');
  await act(async () =>
    DeviceEventEmitter.emit(eventName, {endCoordinates: {height: 300}}),
  );
  expect(screen.getByTestId('keyboard-toolbar')).toHaveStyle({
    paddingBottom: 304,
  });
});

test('Android’s back button closes the tool options, then the editor', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listeners = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  const pressBack = () =>
    act(async () => [...listeners].reverse().some(listener => listener()));
  await openNewPage();
  fireEvent.press(screen.getByRole('button', {name: 'Pen'}));

  await pressBack();
  expect(screen.queryByTestId('tool-options')).toBeNull();
  expect(screen.getByTestId('page-canvas')).toBeOnTheScreen();
  await pressBack();
  expect(screen.queryByTestId('page-canvas')).toBeNull();
});

test('a render error saves the open page without waiting for the timer', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const {connection, registry} = await openNewPage();
  pressMode('Type');
  // The retry that follows a failure is due in 3 s, which these timers never reach.
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  const runDueTimers = () => act(() => jest.advanceTimersByTimeAsync(1000));
  registry.setState('disk', 'full');
  fireEvent.changeText(screen.getByLabelText('Page text'), 'last words');
  await runDueTimers();
  expect(screen.getByText('Not saved')).toBeTruthy();
  registry.setState('disk', 'available');
  Touchable.mockImplementation(props => {
    if (props['aria-label'] === 'Pen') {
      throw new Error('render failure');
    }
    return ActualTouchable(props);
  });
  pressMode('Ink');

  await runDueTimers();
  expect(screen.getByText('Something went wrong')).toBeTruthy();
  expect(await connection.execute('SELECT typedText FROM pages')).toEqual([
    {typedText: 'last words'},
  ]);
});
