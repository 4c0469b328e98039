import {DEFAULT_WIDTHS} from '../../src/ink/tools';
import {launchTestStores} from '../support/launch_test_stores';
import {createMemoryStorage} from '../support/test_services';

const DEFAULT_PAPER = {
  pageColour: '#FBF5E4',
  rulingColour: '#DDD2B8',
  inkColour: '#22304A',
  rulingStyle: 'lined',
  lineSpacing: 32,
};

async function launchSettings(storedText) {
  const settingsStorage = createMemoryStorage();
  if (storedText) {
    await settingsStorage.setItem('settings', storedText);
  }
  const {root} = await launchTestStores({settingsStorage});
  return {settings: root.settings, notices: root.notices, settingsStorage};
}

test('a fresh install has cream lined paper', async () => {
  const {settings} = await launchSettings();

  expect(settings.paper).toEqual(DEFAULT_PAPER);
});

test('"Draw with finger" is off by default', async () => {
  const {settings} = await launchSettings();

  expect(settings.drawWithFinger).toBe(false);
});

test('a change is present after a relaunch', async () => {
  const {settings, settingsStorage} = await launchSettings();
  settings.update({lineSpacing: 40});

  const {root} = await launchTestStores({settingsStorage});

  expect(root.settings.lineSpacing).toBe(40);
});

test.each(['{"pageColour":', '[]', '7'])(
  'the stored text %s gives the defaults',
  async storedText => {
    const {settings} = await launchSettings(storedText);

    expect(settings.paper).toEqual(DEFAULT_PAPER);
  },
);

test('damaged fields take their defaults and valid fields are kept', async () => {
  const {settings} = await launchSettings(
    JSON.stringify({
      pageColour: '#dde6d5',
      lineSpacing: 500,
      rulingStyle: 'dotted',
      customColours: ['#112233', 'red', 4],
      toolWidths: {pen: 'wide', pencil: 3},
    }),
  );

  expect(settings).toMatchObject({
    paper: {...DEFAULT_PAPER, pageColour: '#DDE6D5'},
    customColours: ['#112233'],
    toolWidths: {...DEFAULT_WIDTHS, pencil: 3},
  });
});

test('a thirteenth custom colour is not added', async () => {
  const {settings} = await launchSettings();
  const colours = Array.from({length: 13}, (_, index) => `#1122${10 + index}`);

  colours.forEach(colour => settings.addCustomColour(colour));

  expect(settings.customColours).toEqual(colours.slice(0, 12));
});

test('each tool has its own colour and width', async () => {
  const {settings} = await launchSettings();

  settings.setToolColour('pencil', '#7A3B22');
  settings.setToolWidth('pencil', 3);

  expect(['pen', 'pencil'].map(settings.getToolStyle)).toEqual([
    {tool: 'pen', colour: '#22304A', width: DEFAULT_WIDTHS.pen},
    {tool: 'pencil', colour: '#7A3B22', width: 3},
  ]);
});

test('changing the ink colour changes the pen', async () => {
  const {settings} = await launchSettings();
  settings.setToolColour('pen', '#7A3B22');

  settings.setInkColour('#2F5D46');

  expect(settings.getToolStyle('pen').colour).toBe('#2F5D46');
});

test('a merge takes the latest change of each field', async () => {
  const {settings} = await launchSettings(
    JSON.stringify({
      lineSpacing: 40,
      rulingStyle: 'grid',
      fieldTimes: {lineSpacing: 200, rulingStyle: 100},
    }),
  );

  await settings.mergeSharedSnapshot({
    lineSpacing: 24,
    rulingStyle: 'blank',
    fieldTimes: {lineSpacing: 100, rulingStyle: 200},
  });

  expect(settings.paper).toMatchObject({lineSpacing: 40, rulingStyle: 'blank'});
});

test('a failed save is reported', async () => {
  const {settings, notices, settingsStorage} = await launchSettings();
  settingsStorage.setItem = () => Promise.reject(new Error('disk full'));

  settings.update({lineSpacing: 40});
  await Promise.resolve();

  expect(notices.current.message).toMatch('couldn’t be saved');
});
