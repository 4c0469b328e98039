import {useTheme} from '../../theme/theme';
import {useServices} from '../../utils/services_context';

/**
 * The platform's menu, opened by a tap on `children` or, with
 * `opensOnLongPress`, a long press. An item is
 * `{title, onPress, isDestructive, isDisabled, isChecked}`; falsy items are skipped.
 * `label` names the trigger; omit it when `children` is a control itself.
 */
export function Menu({label, items, opensOnLongPress = false, ...props}) {
  const {MenuView} = useServices().views;
  const theme = useTheme();
  const visibleItems = items.filter(Boolean);
  const actions = visibleItems.map((item, index) => ({
    id: String(index),
    title: item.title,
    state: item.isChecked ? 'on' : undefined,
    attributes: {
      destructive: Boolean(item.isDestructive),
      disabled: Boolean(item.isDisabled),
    },
  }));
  const triggerProps = label && {
    accessible: true,
    accessibilityRole: 'button',
    accessibilityLabel: label,
  };
  return (
    <MenuView
      actions={actions}
      themeVariant={theme.name}
      shouldOpenOnLongPress={opensOnLongPress}
      onPressAction={({nativeEvent}) =>
        visibleItems[Number(nativeEvent.event)].onPress()
      }
      {...triggerProps}
      {...props}
    />
  );
}
