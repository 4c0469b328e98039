import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';
import {addLongPressTrigger, addPressTrigger} from './menu_trigger';
import MenuPopover from './MenuPopover';

/** Takes the props of @react-native-menu/menu. */
export default function MenuView({
  ref,
  actions,
  title,
  themeVariant,
  shouldOpenOnLongPress = false,
  onPressAction,
  onOpenMenu,
  onCloseMenu,
  style,
  testID,
  accessibilityRole,
  accessibilityLabel,
  children,
}) {
  const viewRef = useRef(null);
  const [anchor, setAnchor] = useState(null);

  function openMenu(bounds) {
    setAnchor(bounds);
    onOpenMenu?.();
  }

  function closeMenu() {
    setAnchor(null);
    onCloseMenu?.();
  }

  function selectAction(action) {
    if (!action.attributes?.keepsMenuPresented) {
      closeMenu();
    }
    onPressAction?.({nativeEvent: {event: action.id}});
  }

  const handleTrigger = useEffectEvent(openMenu);
  useEffect(() => {
    const addTrigger = shouldOpenOnLongPress
      ? addLongPressTrigger
      : addPressTrigger;
    return addTrigger(viewRef.current, bounds => handleTrigger(bounds));
  }, [shouldOpenOnLongPress]);
  useImperativeHandle(ref, () => ({
    show: () => openMenu(viewRef.current.getBoundingClientRect()),
  }));

  return (
    <View
      ref={viewRef}
      role={accessibilityRole}
      aria-label={accessibilityLabel}
      aria-haspopup={accessibilityRole && 'menu'}
      style={style}
      testID={testID}>
      {children}
      {anchor && (
        <MenuPopover
          anchor={anchor}
          menu={{title, subactions: actions}}
          themeVariant={themeVariant}
          onSelect={selectAction}
          onClose={closeMenu}
        />
      )}
    </View>
  );
}
