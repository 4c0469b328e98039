import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStores} from '../../stores/stores_context';
import {createStylesHook} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {formatCalendarDate} from '../../utils/dates';
import {IconButton} from '../controls/icon_button';
import {ScreenHeader} from '../header/screen_header';
import {CollectionList} from './collection_list';
import {useEntryNavigation} from './use_entry_navigation';
import {WeekStrip} from './week_strip';

export const SIDEBAR_WIDTH = 320;

/** The tablet's date, week and collections. Its background extends under the safe areas. */
export function Sidebar({today}) {
  const {library} = useStores();
  const {openDate, openCalendar} = useEntryNavigation();
  const {top, left} = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View
      style={[
        styles.sidebar,
        {width: SIDEBAR_WIDTH + left, paddingTop: top, paddingLeft: left},
      ]}>
      <ScrollView>
        <ScreenHeader
          overline={formatCalendarDate(today, 'EEEE')}
          title={formatCalendarDate(today, 'd MMMM')}
          style={styles.header}>
          <IconButton
            label="Calendar"
            icon={CalendarDays}
            onPress={openCalendar}
          />
        </ScreenHeader>
        <WeekStrip today={today} onSelectDate={openDate} />
        <View style={styles.collections}>
          <CollectionList onSelect={library.openCollection} />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(colours => ({
  sidebar: {backgroundColor: colours.surfaceInset},
  header: {
    paddingTop: SPACING.xl,
    paddingLeft: SPACING.xl,
    paddingRight: 6,
  },
  collections: {padding: SPACING.md},
}));
