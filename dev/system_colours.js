import {useColorScheme} from 'react-native';

// Stand-ins for system controls sit outside the app's theme, as the real ones do.
const SYSTEM_COLOURS = {
  light: {
    surface: '#FFFFFF',
    inset: '#F0EBE0',
    border: '#E4DDCF',
    text: '#24211C',
    textSecondary: '#6B6457',
    accent: '#B4500A',
    destructive: '#B3261E',
  },
  dark: {
    surface: '#2C3543',
    inset: '#1A2029',
    border: '#434F60',
    text: '#ECE8E0',
    textSecondary: '#B4BAC4',
    accent: '#FFA24D',
    destructive: '#FF9B91',
  },
};

/** `scheme` is 'light' or 'dark'; any other value follows the system. */
export function useSystemColours(scheme) {
  const systemScheme = useColorScheme();
  return (
    SYSTEM_COLOURS[scheme] ??
    SYSTEM_COLOURS[systemScheme] ??
    SYSTEM_COLOURS.light
  );
}
