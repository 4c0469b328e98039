import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SearchIcon from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import {useStores} from '../../stores/stores_context';
import {createStylesHook} from '../../theme/theme';
import {RADII, SPACING, TOUCH_TARGET} from '../../theme/tokens';
import {formatLongDate} from '../../utils/dates';
import {Button} from '../controls/button';
import {Chip} from '../controls/chip';
import {Icon} from '../controls/icon';
import {IconButton} from '../controls/icon_button';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {ScreenHeader} from '../header/screen_header';
import {showSheet} from '../sheets/show_sheet';
import {useEntryNavigation} from './use_entry_navigation';

const MIN_WIDTH_FOR_SEARCH_STRIP = 720;

function SearchButton({isStrip = false}) {
  const navigation = useNavigation();
  const styles = useStyles();
  const openSearch = () => navigation.navigate('Search');
  if (!isStrip) {
    return (
      <IconButton
        label="Search"
        icon={SearchIcon}
        variant="inset"
        onPress={openSearch}
      />
    );
  }
  return (
    <Touchable aria-label="Search" onPress={openSearch} style={styles.strip}>
      <Icon icon={SearchIcon} size={18} tone="textSecondary" />
      <Text tone="textSecondary" isScaleLimited numberOfLines={1}>
        Search your writing
      </Text>
    </Touchable>
  );
}

/** The header of the Library without a sidebar. */
export const CompactHeader = observer(function CompactHeaderView({
  hasNewPageButton,
  margin,
}) {
  const {library, lifecycle} = useStores();
  const {startEntry, openCalendar} = useEntryNavigation();
  const styles = useStyles();
  const {today} = lifecycle;
  const padding = {paddingHorizontal: margin};
  return (
    <>
      <ScreenHeader
        overline={formatLongDate(today, today)}
        title="Library"
        style={padding}>
        {hasNewPageButton && (
          <IconButton
            label="New page"
            icon={SquarePen}
            variant="primary"
            onPress={() => startEntry()}
          />
        )}
      </ScreenHeader>
      <View style={[styles.toolbar, padding]}>
        <Touchable
          aria-label={`Folders: ${library.collectionName}`}
          onPress={() => showSheet('collections')}
          style={styles.chip}>
          <Chip label={library.collectionName} />
        </Touchable>
        <IconButton
          label="Calendar"
          icon={CalendarDays}
          variant="inset"
          onPress={openCalendar}
        />
        <SearchButton />
      </View>
    </>
  );
});

/** The header beside the sidebar, `width` points wide. */
export const WideHeader = observer(function WideHeaderView({
  hasNewPageButton,
  margin,
  width,
}) {
  const {library} = useStores();
  const {startEntry} = useEntryNavigation();
  const styles = useStyles();
  return (
    <ScreenHeader
      title={library.collectionName}
      style={[styles.wideHeader, {paddingHorizontal: margin}]}>
      <SearchButton isStrip={width >= MIN_WIDTH_FOR_SEARCH_STRIP} />
      {hasNewPageButton && (
        <Button
          label="New page"
          icon={SquarePen}
          isScaleLimited
          onPress={() => startEntry()}
        />
      )}
    </ScreenHeader>
  );
});

const useStyles = createStylesHook(colours => ({
  toolbar: {flexDirection: 'row', gap: SPACING.sm, paddingBottom: SPACING.sm},
  chip: {flexShrink: 1, marginRight: 'auto'},
  wideHeader: {minHeight: 90},
  strip: {
    minWidth: 240,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    backgroundColor: colours.surfaceInset,
  },
}));
