import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import Library from 'lucide-react-native/icons/library-big';
import Settings from 'lucide-react-native/icons/settings-2';
import {SOURCE_LABELS} from '../../components/prompts/source_labels';
import {TabBar} from '../../components/tabs/tab_bar';
import {LibraryStack} from './LibraryStack';
import {GuidedStack, YesterdayStack} from './PromptsStack';
import {SettingsStack} from './SettingsStack';

const Tab = createBottomTabNavigator();

const TABS = [
  {title: 'Library', icon: Library, component: LibraryStack},
  {...SOURCE_LABELS.guided, component: GuidedStack},
  {...SOURCE_LABELS.yesterday, component: YesterdayStack},
  {title: 'Settings', icon: Settings, component: SettingsStack},
];

const TAB_OPTIONS = {headerShown: false};
const renderTabBar = props => <TabBar tabs={TABS} {...props} />;

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={TAB_OPTIONS} tabBar={renderTabBar}>
      {TABS.map(({title, component}) => (
        <Tab.Screen key={title} name={`${title}Tab`} component={component} />
      ))}
    </Tab.Navigator>
  );
}
