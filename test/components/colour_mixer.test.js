import {fireEvent, render, screen} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ColourMixer} from '../../src/components/colour/colour_mixer';

test.each([
  ['Lighter', 55],
  ['Darker', 45],
])('the accessibility action %s changes the brightness', (label, expected) => {
  const onChange = jest.fn();
  render(<ColourMixer hsv={{h: 200, s: 50, v: 50}} onChange={onChange} />, {
    wrapper: GestureHandlerRootView,
  });
  const field = screen.getByLabelText('Shade');
  const {name} = field.props.accessibilityActions.find(
    action => action.label === label,
  );

  fireEvent(field, 'accessibilityAction', {nativeEvent: {actionName: name}});

  expect(onChange).toHaveBeenCalledWith({
    h: 200,
    s: 50,
    v: expect.closeTo(expected),
  });
});
