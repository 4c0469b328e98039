import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useLayoutEffect, useRef, useState} from 'react';
import {
  Modal,
  Pressable,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSystemColours} from '../system_colours';

const MENU_WIDTH = 250;
const MARGIN = 8;

/** Below the anchor if the menu fits there, otherwise above; always on screen. */
function getPosition(anchor, menuHeight, windowSize) {
  const maxLeft = windowSize.width - MENU_WIDTH - MARGIN;
  const maxTop = windowSize.height - menuHeight - MARGIN;
  const left = anchor.left <= maxLeft ? anchor.left : anchor.right - MENU_WIDTH;
  const topBelow = anchor.bottom + MARGIN;
  const top = topBelow <= maxTop ? topBelow : anchor.top - menuHeight - MARGIN;
  return {
    left: Math.max(MARGIN, Math.min(left, maxLeft)),
    top: Math.max(MARGIN, Math.min(top, maxTop)),
    maxHeight: windowSize.height - 2 * MARGIN,
  };
}

function moveFocus(event) {
  const step = {ArrowDown: 1, ArrowUp: -1}[event.key];
  if (step) {
    const items = [...event.currentTarget.querySelectorAll('[tabindex="0"]')];
    const index = items.indexOf(document.activeElement);
    items.at((index + step) % items.length).focus();
  }
}

export default function MenuPopover({onClose, ...menuProps}) {
  return (
    <Modal transparent aria-label="Menu" onRequestClose={onClose}>
      <View style={StyleSheet.absoluteFill} onClick={onClose} />
      <Menu {...menuProps} />
    </Modal>
  );
}

function Menu({anchor, menu, themeVariant, onSelect}) {
  const colours = useSystemColours(themeVariant);
  const windowSize = useWindowDimensions();
  const menuRef = useRef(null);
  const [submenu, setSubmenu] = useState(null);
  const [height, setHeight] = useState(0);
  useLayoutEffect(() => setHeight(menuRef.current.scrollHeight), [submenu]);
  const {title, subactions} = submenu ?? menu;

  return (
    <View
      ref={menuRef}
      role="menu"
      aria-label={title || 'Actions'}
      tabIndex={-1}
      onKeyDown={moveFocus}
      style={[
        styles.menu,
        {backgroundColor: colours.surface, borderColor: colours.border},
        getPosition(anchor, height, windowSize),
      ]}>
      {Boolean(title) && (
        <Text
          aria-hidden
          numberOfLines={1}
          style={[
            styles.caption,
            styles.title,
            {color: colours.textSecondary},
          ]}>
          {title}
        </Text>
      )}
      <MenuItems
        actions={subactions}
        colours={colours}
        onPress={action =>
          action.subactions ? setSubmenu(action) : onSelect(action)
        }
      />
    </View>
  );
}

function MenuItems({actions, ...itemProps}) {
  const borderColor = itemProps.colours.border;
  return actions
    .filter(action => !action.attributes?.hidden)
    .map((action, index) =>
      action.displayInline ? (
        <View
          key={index}
          role="group"
          style={index > 0 && [styles.group, {borderColor}]}>
          <MenuItems actions={action.subactions} {...itemProps} />
        </View>
      ) : (
        <MenuItem key={index} action={action} {...itemProps} />
      ),
    );
}

function MenuItem({action, colours, onPress}) {
  const {destructive, disabled} = action.attributes ?? {};
  const color = destructive ? colours.destructive : colours.text;
  const isChecked = action.state && action.state === 'on';
  return (
    <Pressable
      role={action.state ? 'menuitemradio' : 'menuitem'}
      aria-checked={isChecked}
      aria-haspopup={action.subactions && 'menu'}
      disabled={disabled}
      onPress={() => onPress(action)}
      style={({hovered, pressed}) => [
        styles.item,
        (hovered || pressed) && {backgroundColor: colours.inset},
        disabled && styles.disabled,
      ]}>
      <View style={styles.labels}>
        <Text style={[styles.label, {color}]}>{action.title}</Text>
        {Boolean(action.subtitle) && (
          <Text style={[styles.caption, {color: colours.textSecondary}]}>
            {action.subtitle}
          </Text>
        )}
      </View>
      {isChecked && <Check size={18} color={colours.accent} />}
      {action.subactions && (
        <ChevronRight size={18} color={colours.textSecondary} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    width: MENU_WIDTH,
    paddingVertical: 6,
    borderRadius: 14,
    borderWidth: 1,
    overflowY: 'auto',
    outlineStyle: 'none',
    boxShadow: '0 10px 36px rgba(0, 0, 0, 0.22)',
  },
  title: {flexShrink: 0, paddingHorizontal: 16, paddingVertical: 8},
  group: {marginTop: 4, paddingTop: 4, borderTopWidth: 1},
  item: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
    outlineOffset: -2,
  },
  disabled: {opacity: 0.4},
  labels: {flex: 1},
  label: {fontFamily: 'Inter-Regular', fontSize: 16},
  caption: {fontFamily: 'Inter-Regular', fontSize: 13},
});
