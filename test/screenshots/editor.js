import {
  chooseMenuItem,
  drawLineAt,
  executeSql,
  getButton,
  getPageBox,
  getRadio,
  openFirstEntry,
} from '../e2e/editor/support';
import {
  captureScreen,
  dragFinger,
  reloadApp,
  setStandInState,
  squeezePen,
} from '../e2e/support';

const VARIANT = {isVariant: true};
const WEEK_VARIANT = {...VARIANT, journal: 'week'};

/** Captures the first entry of a week's journal after `prepareScene`. */
function captureEditor(name, prepareScene, sceneOptions) {
  captureScreen(
    name,
    {journal: 'week', ...sceneOptions},
    async (page, options) => {
      await openFirstEntry(page);
      await prepareScene?.(page, options);
    },
  );
}

/** Runs a command that a tablet has in its header and a phone in its menu. */
function runHeaderCommand(page, name, {isTablet}) {
  return isTablet ? getButton(page, name).click() : chooseMenuItem(page, name);
}

async function showVersions(page, options) {
  await runHeaderCommand(page, 'Delete page', options);
  await page.getByText('Page 1 deleted').waitFor();
  await runHeaderCommand(page, 'Delete page', options);
  await chooseMenuItem(page, 'Earlier versions');
  await page.getByTestId('version-row').nth(1).waitFor();
}

captureEditor('editor_ink');

captureEditor('editor_type', async page => {
  await getButton(page, 'Add page').click();
  await getPageBox(page);
  await getRadio(page, 'Type').click();
  await page
    .getByLabel('Page text')
    .fill(
      'The lock-keeper has painted his door yellow. I must have passed it two hundred times.',
    );
});

captureEditor('editor_finger_hint', page =>
  dragFinger(page, {x: 200, y: 420}, {x: 200, y: 380}),
);

captureEditor('editor_tool_options', page => getButton(page, 'Pen').click());

const CRAMPED_SCENES = {
  ink: undefined,
  tool_options: page => getButton(page, 'Pen').click(),
  radial_menu: page => squeezePen(page, {x: 300, y: 300}),
  finger_hint: page => dragFinger(page, {x: 300, y: 300}, {x: 300, y: 260}),
};
for (const [name, prepareScene] of Object.entries(CRAMPED_SCENES)) {
  captureEditor(`editor_${name}_landscape`, prepareScene, {
    sizes: ['phoneLandscape'],
  });
  captureEditor(`editor_${name}_large_text`, prepareScene, {
    sizes: ['smallPhone'],
    fontScale: 2,
  });
}

captureEditor('editor_radial_menu', page => squeezePen(page, {x: 340, y: 560}));

captureEditor('editor_menu', page => getButton(page, 'More').click());

captureEditor('editor_paper', page => chooseMenuItem(page, 'Paper'));

captureEditor('editor_details', async page => {
  await chooseMenuItem(page, 'Title and date');
  await page.getByRole('button', {name: /^Date/}).click();
});

captureEditor('editor_overview', async (page, options) => {
  await getButton(page, 'Add page').click();
  await runHeaderCommand(page, 'Page overview', options);
  await getButton(page, 'Page 3').waitFor();
});

captureEditor(
  'editor_versions_empty',
  page => chooseMenuItem(page, 'Earlier versions'),
  VARIANT,
);

captureEditor('editor_versions', showVersions);

captureEditor('editor_version_preview', async (page, options) => {
  await showVersions(page, options);
  await page.getByTestId('version-row').last().click();
  await page.getByTestId('page-preview').waitFor();
});

captureEditor(
  'editor_overview_failed',
  async (page, options) => {
    await setStandInState(page, 'disk', 'unreadable');
    await runHeaderCommand(page, 'Page overview', options);
    await page.getByText('The pages couldn’t be loaded').waitFor();
  },
  VARIANT,
);

captureEditor(
  'editor_night_paper',
  async page => {
    await chooseMenuItem(page, 'Paper');
    await getRadio(page, 'Night').click();
    await getButton(page, 'Close').click();
    await getButton(page, 'Close').waitFor({state: 'detached'});
  },
  VARIANT,
);

captureEditor('editor_long_title', undefined, {
  ...VARIANT,
  journal: 'overflow',
});

captureEditor(
  'editor_details_large_text',
  page => chooseMenuItem(page, 'Title and date'),
  {
    sizes: ['smallPhone'],
    fontScale: 2,
  },
);

captureScreen('editor_new_page', VARIANT, async page => {
  await getButton(page, 'New page').click();
  await getPageBox(page);
});

captureScreen('editor_loading', WEEK_VARIANT, async page => {
  const cell = page.getByTestId('entry-cell').first();
  await cell.waitFor();
  // SQLite runs in a worker, which now receives no statement.
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {};
  });
  await cell.click();
  await page.getByRole('progressbar', {name: 'Opening the page'}).waitFor();
});

captureEditor('editor_save_failed', async page => {
  await setStandInState(page, 'disk', 'full');
  await drawLineAt(page, 480);
  await page.getByRole('alert').waitFor();
});

captureScreen('editor_open_failed', WEEK_VARIANT, async page => {
  const cell = page.getByTestId('entry-cell').first();
  await cell.waitFor();
  await setStandInState(page, 'disk', 'unreadable');
  await cell.click();
  await page.getByText('This entry didn’t open').waitFor();
});

/** Captures the editor on the Library's first entry after `sql` has run behind its back. */
function captureAfterSql(name, sql, expectedText) {
  captureScreen(name, WEEK_VARIANT, async page => {
    const cell = page.getByTestId('entry-cell').first();
    await cell.waitFor();
    await executeSql(page, sql);
    await cell.click();
    await page.getByText(expectedText).waitFor();
  });
}

captureAfterSql(
  'editor_unreadable_page',
  "UPDATE pages SET strokesBlob = x'00'",
  'can’t be read',
);

captureAfterSql(
  'editor_trashed',
  'UPDATE entries SET deletedAt = updatedAt',
  'This entry is in Trash',
);

captureAfterSql('editor_not_found', 'DELETE FROM entries', 'no longer here');

captureScreen('editor_response', {journal: 'sample'}, async page => {
  await executeSql(
    page,
    "UPDATE entries SET deletedAt = 0 WHERE kind != 'yesterday'",
  );
  await reloadApp(page);
  await openFirstEntry(page);
  await page.getByTestId('editor-prompt').waitFor();
});
