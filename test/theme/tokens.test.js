import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import {DARK_COLOURS, LIGHT_COLOURS} from '../../src/theme/tokens';

extend([a11yPlugin]);

const BACKGROUNDS = [
  'background',
  'surface',
  'surfaceInset',
  'accentBackground',
];
const PAIRS = [
  ...['text', 'textSecondary', 'accent', 'danger'].flatMap(tone =>
    BACKGROUNDS.map(background => [tone, background]),
  ),
  ['text', 'dangerBackground'],
  ['accent', 'dangerBackground'],
  ['text', 'border'],
  ['text', 'controlSelection'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['onNotice', 'notice'],
  ['noticeAccent', 'notice'],
];

describe.each([
  ['light', LIGHT_COLOURS],
  ['dark', DARK_COLOURS],
])('the %s theme', (_, colours) => {
  test.each(PAIRS)('%s on %s has AA contrast', (tone, background) => {
    expect(
      colord(colours[tone]).contrast(colours[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'])(
    'a control’s outline on %s has AA contrast',
    background => {
      expect(
        colord(colours.controlOutline).contrast(colours[background]),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
