import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useStores} from '../../stores/stores_context';
import {SPACING} from '../../theme/tokens';
import {ALL_PAGES, COLLECTION_NAMES, UNFILED} from '../../utils/collections';
import {SOURCE_NAMES} from '../../utils/prompt_sources';
import {Chip} from '../controls/chip';
import {Menu} from '../controls/menu';

const SOURCE_OPTIONS = [
  {value: null, title: 'All sources'},
  {value: 'journal', title: 'Journal'},
  ...Object.entries(SOURCE_NAMES).map(([value, title]) => ({value, title})),
];

/** The first of `options` is the one that filters nothing. */
function FilterMenu({label, options, value, onChange, style}) {
  const selected = options.find(option => option.value === value) ?? options[0];
  return (
    <Menu
      label={`${label}: ${selected.title}`}
      items={options.map(option => ({
        title: option.title,
        isChecked: option === selected,
        onPress: () => onChange(option.value),
      }))}
      style={style}>
      <Chip label={selected.title} isActive={selected !== options[0]} />
    </Menu>
  );
}

export const SearchFilters = observer(function SearchFiltersView() {
  const {library, search} = useStores();
  const folderOptions = [
    {value: ALL_PAGES, title: 'All folders'},
    {value: UNFILED, title: COLLECTION_NAMES[UNFILED]},
    ...library.folders.map(({id, name}) => ({value: id, title: name})),
  ];
  return (
    <View style={styles.filters}>
      <FilterMenu
        label="Folder"
        options={folderOptions}
        value={search.collectionId}
        onChange={collectionId => search.updateCriteria({collectionId})}
        style={styles.folderFilter}
      />
      <FilterMenu
        label="Source"
        options={SOURCE_OPTIONS}
        value={search.kind}
        onChange={kind => search.updateCriteria({kind})}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  folderFilter: {flexShrink: 1},
});
