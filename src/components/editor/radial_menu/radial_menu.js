import Palette from 'lucide-react-native/icons/palette';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {useStores} from '../../../stores/stores_context';
import {getColourName} from '../../../theme/palettes';
import {createStylesHook} from '../../../theme/theme';
import {RADII, SHADOWS, TOUCH_TARGET} from '../../../theme/tokens';
import {TOOL_NAMES} from '../../../utils/tool_names';
import {IconButtonFace} from '../../controls/icon_button';
import {Text} from '../../controls/text';
import {Touchable} from '../../controls/touchable';
import {TOOL_ICONS} from '../tool_icons';
import {DISC_RADIUS} from './radial_layout';
import {MIN_DRAG_DISTANCE, useRadialMenu} from './use_radial_menu';

const SPRING = {duration: 260, dampingRatio: 0.75};
// Holds the colours too: Android does not deliver touches outside a parent reliably.
const MENU_RADIUS = 164;

function getItemName({tool, colour}) {
  if (tool) {
    return TOOL_NAMES[tool];
  }
  return colour ? getColourName(colour) : 'Custom colour';
}

function RadialItem({item, isActive, onPress}) {
  const styles = useStyles();
  const position = {
    left: MENU_RADIUS + item.x - TOUCH_TARGET / 2,
    top: MENU_RADIUS + item.y - TOUCH_TARGET / 2,
  };
  return (
    <Touchable
      role="menuitem"
      aria-label={getItemName(item)}
      onPress={onPress}
      style={[styles.item, position]}>
      {item.colour ? (
        <View
          style={[
            styles.colour,
            isActive && styles.activeColour,
            {backgroundColor: item.colour},
          ]}
        />
      ) : (
        <IconButtonFace
          icon={TOOL_ICONS[item.tool] ?? Palette}
          variant={isActive ? 'selected' : 'plain'}
        />
      )}
    </Touchable>
  );
}

function useOpeningStyle() {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? 1 : 0);
  useEffect(() => {
    progress.set(withSpring(1, SPRING));
  }, [progress]);
  return useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [{scale: 0.6 + 0.4 * progress.get()}],
  }));
}

const OpenRadialMenu = observer(function OpenRadialMenuView({openEntry, menu}) {
  const {toolbox} = useStores().editor;
  const styles = useStyles();
  const openingStyle = useOpeningStyle();
  const {selectItem, updateDrag, endDrag} = useRadialMenu(openEntry);
  const drag = usePanGesture({
    disableReanimated: true,
    minDistance: MIN_DRAG_DISTANCE,
    onActivate: event => updateDrag(event),
    onUpdate: event => updateDrag(event),
    onDeactivate: event => endDrag(event),
  });
  const {centre, items} = menu.layout;
  const activeItem =
    menu.highlightedItem ?? items.find(item => item.tool === toolbox.tool);
  const position = {left: centre.x - MENU_RADIUS, top: centre.y - MENU_RADIUS};
  const closeMenu = () => toolbox.closeMenus();
  // While held, the menu may be a resting palm's, so the stylus passes through.
  const heldStyle = menu.isHeld && styles.inert;

  return (
    <View style={[StyleSheet.absoluteFill, heldStyle]}>
      <GestureDetector gesture={drag}>
        <View
          collapsable={false}
          accessibilityViewIsModal
          onAccessibilityEscape={closeMenu}
          style={styles.overlay}>
          <Pressable
            role="button"
            aria-label="Close tools"
            onPress={closeMenu}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            style={[styles.menu, heldStyle, position, openingStyle]}>
            <View testID="radial-menu" style={styles.disc}>
              <Text
                variant="caption"
                tone="textSecondary"
                maxFontSizeMultiplier={1.2}
                style={styles.name}>
                {getItemName(activeItem)}
              </Text>
            </View>
            <View
              role="menu"
              aria-label="Tools"
              style={[styles.items, heldStyle]}>
              {items.map(item => (
                <RadialItem
                  key={getItemName(item)}
                  item={item}
                  isActive={item === activeItem}
                  onPress={() => selectItem(item)}
                />
              ))}
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
});

/** Six tools and the recent colours, chosen by a tap or by drag and release. It covers the window. */
export const RadialMenu = observer(function RadialMenuView({openEntry}) {
  const menu = useStores().editor.toolbox.radialMenu;
  return menu && <OpenRadialMenu openEntry={openEntry} menu={menu} />;
});

const CENTRED = {alignItems: 'center', justifyContent: 'center'};

const useStyles = createStylesHook(colours => ({
  inert: {pointerEvents: 'none'},
  overlay: {flex: 1, overflow: 'hidden'},
  menu: {
    ...CENTRED,
    position: 'absolute',
    width: 2 * MENU_RADIUS,
    height: 2 * MENU_RADIUS,
    pointerEvents: 'box-none',
  },
  items: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
  disc: {
    ...CENTRED,
    width: 2 * DISC_RADIUS,
    height: 2 * DISC_RADIUS,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: RADII.pill,
    backgroundColor: colours.surface,
    boxShadow: SHADOWS.floating,
  },
  name: {maxWidth: 84, textAlign: 'center'},
  item: {
    ...CENTRED,
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
  },
  colour: {
    width: 34,
    height: 34,
    borderWidth: 3,
    borderColor: colours.controlThumb,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.raised,
  },
  activeColour: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderColor: colours.accent,
  },
}));
