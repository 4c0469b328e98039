import Check from 'lucide-react-native/icons/check';
import File from 'lucide-react-native/icons/file';
import Folder from 'lucide-react-native/icons/folder';
import Layers from 'lucide-react-native/icons/layers';
import {View} from 'react-native';
import {formatCount} from '../../../utils/format_count';
import {Icon} from '../../controls/icon';
import {Row} from '../../controls/row';
import {Section} from '../../controls/section';

const KINDS = {
  entry: {icon: File, label: 'This entry'},
  folder: {icon: Folder},
  everything: {icon: Layers, label: 'Everything'},
};

function formatSize({kind, entryCount, pageCount}) {
  if (pageCount === 0) {
    return 'Nothing written yet';
  }
  const pages = formatCount(pageCount, 'page');
  return kind === 'entry'
    ? pages
    : `${formatCount(entryCount, 'entry', 'entries')} · ${pages}`;
}

/** `choices` come from `listExportChoices`; one without pages is disabled. */
export function ScopePicker({choices, selectedChoice, onSelect}) {
  return (
    <View role="radiogroup" aria-label="What to export">
      <Section>
        {choices.map(choice => (
          <Row
            key={choice.kind}
            role="radio"
            aria-checked={choice === selectedChoice}
            disabled={choice.pageCount === 0}
            icon={KINDS[choice.kind].icon}
            label={KINDS[choice.kind].label ?? choice.name}
            detail={formatSize(choice)}
            trailingIcon={null}
            onPress={() => onSelect(choice)}>
            {choice === selectedChoice && <Icon icon={Check} tone="accent" />}
          </Row>
        ))}
      </Section>
    </View>
  );
}
