import {StyleSheet, useColorScheme, useWindowDimensions} from 'react-native';
import {
  COMPACT_WIDTH,
  DARK_COLOURS,
  LIGHT_COLOURS,
  SHORT_HEIGHT,
} from './tokens';

const LIGHT_THEME = {name: 'light', isDark: false, colours: LIGHT_COLOURS};
const DARK_THEME = {name: 'dark', isDark: true, colours: DARK_COLOURS};

/** Returns `{name, isDark, colours}` for the system appearance. */
export function useTheme() {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Returns a hook that gives the StyleSheet `buildStyles(colours)` for the current theme. */
export function createStylesHook(buildStyles) {
  const sheetsByTheme = {};
  return function useStyles() {
    const {name, colours} = useTheme();
    sheetsByTheme[name] ??= StyleSheet.create(buildStyles(colours));
    return sheetsByTheme[name];
  };
}

export function useIsCompact() {
  return useWindowDimensions().width < COMPACT_WIDTH;
}

export function useIsShort() {
  return useWindowDimensions().height < SHORT_HEIGHT;
}
