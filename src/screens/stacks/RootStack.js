import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTheme} from '../../theme/theme';
import {EditorScreen} from '../editor/Editor';
import {LegalScreen} from '../legal/Legal';
import {PaywallScreen} from '../paywall/Paywall';
import {Stack, STACK_OPTIONS} from './stack';
import {TabNavigator} from './TabNavigator';

// The back swipe would close the editor on a rightward stroke.
const EDITOR_OPTIONS = {gestureEnabled: false};
const PAYWALL_OPTIONS = {animation: 'slide_from_bottom'};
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
          options={PAYWALL_OPTIONS}
        />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
