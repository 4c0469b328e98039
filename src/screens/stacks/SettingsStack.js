import {AcknowledgementsScreen} from '../legal/Acknowledgements';
import {LicenceScreen} from '../legal/Licence';
import {SettingsScreen} from '../settings/Settings';
import {ToolsScreen} from '../settings/Tools';
import {Stack, STACK_OPTIONS} from './stack';

export function SettingsStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Tools" component={ToolsScreen} />
      <Stack.Screen
        name="Acknowledgements"
        component={AcknowledgementsScreen}
      />
      <Stack.Screen name="Licence" component={LicenceScreen} />
    </Stack.Navigator>
  );
}
