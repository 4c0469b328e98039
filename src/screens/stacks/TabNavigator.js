import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import Compass from 'lucide-react-native/icons/compass';
import Library from 'lucide-react-native/icons/library-big';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Settings from 'lucide-react-native/icons/settings-2';
import {TabBar} from '../../components/tabs/tab_bar';
import {LibraryStack} from './LibraryStack';
import {GuidedStack, YesterdayStack} from './PromptsStack';
import {SettingsStack} from './SettingsStack';

const Tab = createBottomTabNavigator();

const TABS = [
  {title: 'Library', icon: Library, component: LibraryStack},
  {title: 'Guided', icon: Compass, component: GuidedStack},
  {title: 'Yesterday', icon: Newspaper, component: YesterdayStack},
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
