import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {writeSampleJournal} from '../../dev/sample_journal/write_journal';
import {openDatabase} from '../../src/database/database';
import {getPageSize} from '../../src/ink/page_layout';
import {renderApp} from '../support/render_app';
import {createSqliteDriver} from '../support/sqlite_driver';

const FIRST_ENTRY = {name: /^Fog on the river/};

async function renderWeek() {
  const connection = await createSqliteDriver().open();
  const driver = {open: async () => connection};
  const database = await openDatabase(driver);
  await database.write(session =>
    writeSampleJournal(session, {
      size: 'week',
      pageSize: getPageSize(0),
      sampleRate: 5,
    }),
  );
  await renderApp({database: driver});
  return screen.findByRole('button', FIRST_ENTRY);
}

test('an entry offers each gesture as an accessibility action', async () => {
  const cell = await renderWeek();

  expect(cell.props.accessibilityActions.map(action => action.label)).toEqual([
    'Move to folder',
    'Export',
    'Move to Trash',
  ]);
});

test('the accessibility action moves an entry to Trash', async () => {
  const cell = await renderWeek();

  await act(async () =>
    fireEvent(cell, 'accessibilityAction', {
      nativeEvent: {actionName: 'Move to Trash'},
    }),
  );

  await waitFor(() =>
    expect(screen.queryByRole('button', FIRST_ENTRY)).toBeNull(),
  );
});
