import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import PenLine from 'lucide-react-native/icons/pen-line';
import {observer} from 'mobx-react';
import {useCallback, useEffect, useState} from 'react';
import {listExportChoices} from '../../../database/queries/export_queries';
import {useStores} from '../../../stores/stores_context';
import {useJournalQuery} from '../../../stores/use_journal_query';
import {formatCount} from '../../../utils/format_count';
import {LoadingState, MessageState} from '../../controls/message_state';
import {ReadFailure} from '../../controls/read_failure';
import {Row} from '../../controls/row';
import {Section} from '../../controls/section';
import {useCloseSheet} from '../sheet';
import {ExportFailure} from './export_failure';
import {JobProgress} from './job_progress';
import {JobSheet} from './job_sheet';
import {ScopePicker} from './scope_picker';

const FORMATS = [
  {
    format: 'pdf',
    label: 'PDF',
    detail: 'Your pages as they look, with handwriting and typing',
    icon: FileImage,
  },
  {
    format: 'text',
    label: 'Plain text',
    detail: 'Typed text only',
    icon: FileText,
  },
];

/** Reads the choices once the open page is saved, so that they count it. */
function useExportChoices({entryId, folderId}) {
  const {editor} = useStores();
  const [isSaved, setIsSaved] = useState(false);
  useEffect(() => {
    editor.flush().then(() => setIsSaved(true));
  }, [editor]);
  const query = useCallback(
    session => listExportChoices(session, {entryId, folderId}),
    [entryId, folderId],
  );
  return useJournalQuery(query, {isEnabled: isSaved});
}

const ExportOptions = observer(function ExportOptions({choices}) {
  const {exports: store, notices} = useStores();
  const closeSheet = useCloseSheet();
  const [selectedKind, setSelectedKind] = useState(null);
  const availableChoices = choices.filter(choice => choice.pageCount > 0);
  const selectedChoice =
    availableChoices.find(choice => choice.kind === selectedKind) ??
    (choices[0].pageCount > 0 ? choices[0] : null);

  async function exportAs(format) {
    const result = await store.exportEntries(format, selectedChoice);
    if (result?.unreadablePageCount) {
      const pages = formatCount(result.unreadablePageCount, 'page');
      notices.show(`The handwriting on ${pages} couldn’t be read.`);
    }
    if (result) {
      closeSheet();
    }
  }

  if (store.isRunning) {
    return <JobProgress label="Preparing your pages" onCancel={store.reset} />;
  }
  if (availableChoices.length === 0) {
    return (
      <MessageState
        icon={PenLine}
        title="Nothing to export yet"
        message="Once you’ve written a page, you can share it from here."
      />
    );
  }
  return (
    <>
      <ExportFailure errorCode={store.errorCode} />
      <ScopePicker
        choices={choices}
        selectedChoice={selectedChoice}
        onSelect={choice => setSelectedKind(choice.kind)}
      />
      <Section
        title="Share as"
        footer="The file is made on this device and goes only where you send it.">
        {FORMATS.map(({format, ...row}) => (
          <Row
            key={format}
            {...row}
            aria-label={row.label}
            accessibilityHint={row.detail}
            disabled={!selectedChoice}
            onPress={() => exportAs(format)}
          />
        ))}
      </Section>
    </>
  );
});

/** Payload: `{entryId?, folderId?}`. Offers the entry, its folder or everything. */
export function ExportSheet({payload}) {
  const {data: choices, error, retry} = useExportChoices(payload ?? {});
  return (
    <JobSheet title="Export">
      {choices && <ExportOptions choices={choices} />}
      {error && <ReadFailure onRetry={retry} />}
      {!choices && !error && <LoadingState />}
    </JobSheet>
  );
}
