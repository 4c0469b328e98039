import Calendar from 'lucide-react-native/icons/calendar-days';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/controls/icon_button';
import {Screen} from '../../components/controls/screen';
import {SegmentedControl} from '../../components/controls/segmented_control';
import {ScreenHeader} from '../../components/header/screen_header';
import {PromptColumn} from '../../components/prompts/card_grid';
import {PromptArchive} from '../../components/prompts/prompt_archive';
import {PromptDay} from '../../components/prompts/prompt_day';
import {SOURCE_LABELS} from '../../components/prompts/source_labels';
import {showSheet} from '../../components/sheets/show_sheet';
import {useStores} from '../../stores/stores_context';
import {useIsCompact} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {formatShortDate} from '../../utils/dates';

/** The Guided or Yesterday tab, by the route's `source`. */
export const PromptsScreen = observer(function PromptsView({route}) {
  const {prompts, lifecycle} = useStores();
  const isCompact = useIsCompact();
  const feed = prompts[route.params.source];
  const {date, pastDate, view} = feed;
  const {today} = lifecycle;
  const {title, formatOverline} = SOURCE_LABELS[feed.source];
  const viewOptions = [
    {value: 'day', label: pastDate ? formatShortDate(date, today) : 'Today'},
    {value: 'archive', label: 'Archive'},
  ];

  async function chooseDate() {
    const selectedDate = await showSheet('prompt-date', {date, today});
    if (selectedDate) {
      feed.selectDate(selectedDate);
    }
  }

  const viewControl = (
    <SegmentedControl
      label={`${title} view`}
      options={viewOptions}
      value={view}
      onChange={feed.selectView}
      style={!isCompact && styles.inlineControl}
    />
  );

  return (
    <Screen>
      <PromptColumn style={isCompact ? styles.top : styles.wideTop}>
        <ScreenHeader
          title={title}
          overline={
            view === 'day' ? formatOverline(date, today) : 'Your reflections'
          }
          style={styles.header}>
          {!isCompact && viewControl}
          <IconButton
            label="Choose a day"
            icon={Calendar}
            variant="inset"
            onPress={chooseDate}
          />
        </ScreenHeader>
        {isCompact && viewControl}
      </PromptColumn>
      {view === 'day' ? (
        <PromptDay feed={feed} />
      ) : (
        <PromptArchive feed={feed} />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  top: {paddingBottom: 6},
  wideTop: {paddingVertical: SPACING.md},
  header: {paddingHorizontal: 0},
  inlineControl: {minWidth: 240},
});
