import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '../../theme/theme';
import {EditorScreen} from '../editor/Editor';
import {LegalScreen} from '../legal/Legal';
import {PaywallScreen} from '../paywall/Paywall';
import {Stack, STACK_OPTIONS} from './stack';
import {TabNavigator} from './TabNavigator';

// The back swipe would close the editor on a rightward stroke.
const EDITOR_OPTIONS = {gestureEnabled: false};
const DOCUMENT_TITLE = {enabled: false};

function createNavigationTheme({isDark, colours}) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colours.accent,
      background: colours.background,
      card: colours.surface,
      text: colours.text,
      border: colours.border,
      notification: colours.danger,
    },
  };
}

export function RootStack() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const paywallAnimation = useReducedMotion() ? 'fade' : 'slide_from_bottom';
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="Editor"
          component={EditorScreen}
          options={EDITOR_OPTIONS}
        />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{animation: paywallAnimation}}
        />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
