import {PromptsScreen} from '../prompts/Prompts';
import {Stack, STACK_OPTIONS} from './stack';

function PromptsStack({source}) {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen
        name="Prompts"
        component={PromptsScreen}
        initialParams={{source}}
      />
    </Stack.Navigator>
  );
}

export const GuidedStack = () => <PromptsStack source="guided" />;
export const YesterdayStack = () => <PromptsStack source="yesterday" />;
