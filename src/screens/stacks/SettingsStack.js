import {SettingsScreen} from '../settings/Settings';
import {ToolsScreen} from '../settings/Tools';
import {Stack, STACK_OPTIONS} from './stack';

export function SettingsStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Tools" component={ToolsScreen} />
    </Stack.Navigator>
  );
}
