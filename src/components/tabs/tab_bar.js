import {View} from 'react-native';
import {createStylesHook, useIsShort} from '../../theme/theme';
import {FONTS, SPACING, TOUCH_TARGET} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';

/** The bottom tabs, centred on a tablet. `tabs` has a `{title, icon}` per route. */
export function TabBar({tabs, state, navigation, insets}) {
  const styles = useStyles();
  const isShort = useIsShort();

  function selectTab(route) {
    // The tab's stack listens for this event to return to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const {title, icon} = tabs[index];
        const isSelected = index === state.index;
        const tone = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={[styles.tab, isShort && styles.shortTab]}>
            <Icon icon={icon} size={24} tone={tone} />
            <Text tone={tone} isScaleLimited style={styles.title}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colours => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colours.border,
    backgroundColor: colours.surface,
  },
  tab: {
    flex: 1,
    maxWidth: 110,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
  },
  shortTab: {
    maxWidth: 150,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  title: {fontFamily: FONTS.sansMedium, fontSize: 11, lineHeight: 14},
}));
