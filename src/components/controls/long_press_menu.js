import {Menu} from './menu';

// Below the 400 ms after which Android opens the menu.
const LONG_PRESS_DELAY_MS = 380;

const ignoreLongPress = () => {};

/**
 * Offers `items` in the platform's long-press menu and as accessibility actions.
 * `children` is a function that spreads its argument on the pressable content.
 */
export function LongPressMenu({items, children}) {
  const enabledItems = items.filter(item => !item.isDisabled);
  return (
    <Menu opensOnLongPress items={items}>
      {children({
        accessibilityActions: enabledItems.map(({title}) => ({
          name: title,
          label: title,
        })),
        onAccessibilityAction: ({nativeEvent}) =>
          enabledItems
            .find(item => item.title === nativeEvent.actionName)
            ?.onPress(),
        // Android's menu does not cancel the touch, so without a long-press
        // handler the release would also count as a press.
        onLongPress: ignoreLongPress,
        delayLongPress: LONG_PRESS_DELAY_MS,
      })}
    </Menu>
  );
}
