import {SettingsScreen} from '../settings/Settings';
import {Stack, STACK_OPTIONS} from './stack';

export function SettingsStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
