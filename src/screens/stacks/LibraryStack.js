import {LibraryScreen} from '../library/Library';
import {SearchScreen} from '../search/Search';
import {Stack, STACK_OPTIONS} from './stack';

export function LibraryStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
    </Stack.Navigator>
  );
}
