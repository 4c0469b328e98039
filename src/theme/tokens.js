export const LIGHT_COLOURS = {
  background: '#FAF7F1',
  surface: '#FFFFFF',
  surfaceInset: '#F0EBE0',
  text: '#24211C',
  textSecondary: '#6B6457',
  border: '#E4DDCF',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  controlTrack: '#D5CCB9',
  controlOutline: '#948B77',
  controlThumb: '#FFFFFF',
  controlSelection: '#FFFFFF',
  accent: '#AE4C08',
  accentBackground: '#FBEBD9',
  onAccent: '#FFFFFF',
  danger: '#BA2F27',
  dangerBackground: '#FBE7E3',
  onDanger: '#FFFFFF',
  notice: '#2E2A24',
  onNotice: '#FAF7F1',
  noticeAccent: '#FFB570',
};

export const DARK_COLOURS = {
  background: '#1A2029',
  surface: '#242C38',
  surfaceInset: '#141920',
  text: '#ECE8E0',
  textSecondary: '#A3A9B3',
  border: '#343E4C',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  controlTrack: '#4A5667',
  controlOutline: '#8792A3',
  controlThumb: '#FFFFFF',
  controlSelection: '#3B4657',
  accent: '#FFA24D',
  accentBackground: '#3A3026',
  onAccent: '#1A2029',
  danger: '#FF8F85',
  dangerBackground: '#40292C',
  onDanger: '#1A2029',
  notice: '#3F4B5D',
  onNotice: '#FAF7F1',
  noticeAccent: '#FFB570',
};

export const FONTS = {
  serif: 'Literata-Regular',
  serifItalic: 'Literata-Italic',
  serifSemiBold: 'Literata-SemiBold',
  sans: 'Inter-Regular',
  sansMedium: 'Inter-Medium',
  sansSemiBold: 'Inter-SemiBold',
};

// Literata's descenders are clipped below a line height of 1.4.
export const TEXT_VARIANTS = {
  title: {fontFamily: FONTS.serifSemiBold, fontSize: 30, lineHeight: 42},
  heading: {fontFamily: FONTS.serifSemiBold, fontSize: 22, lineHeight: 31},
  name: {fontFamily: FONTS.serifSemiBold, fontSize: 17, lineHeight: 24},
  prompt: {fontFamily: FONTS.serif, fontSize: 17, lineHeight: 24},
  body: {fontFamily: FONTS.sans, fontSize: 15, lineHeight: 21},
  label: {fontFamily: FONTS.sansMedium, fontSize: 15, lineHeight: 21},
  button: {fontFamily: FONTS.sansSemiBold, fontSize: 15, lineHeight: 21},
  caption: {fontFamily: FONTS.sans, fontSize: 13, lineHeight: 18},
  overline: {
    fontFamily: FONTS.sansSemiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

/**
 * How far text follows the system text size. `limited` is for text that shares
 * one line with other controls, as in a bar.
 */
export const MAX_FONT_SCALES = {
  body: 2,
  heading: 1.6,
  title: 1.2,
  limited: 1.3,
};

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const RADII = {control: 10, card: 12, sheet: 20, pill: 999};

export const SHADOWS = {
  raised: '0 1px 3px rgba(0, 0, 0, 0.16)',
  floating: '0 6px 20px rgba(0, 0, 0, 0.16)',
};

export const TOUCH_TARGET = 44;
export const ICON_STROKE_WIDTH = 1.75;

/** The widest that a form or a column of text grows. */
export const READABLE_WIDTH = 640;

/** Windows narrower than this use the phone layout. */
export const COMPACT_WIDTH = 600;

/** Windows shorter than this, such as a phone in landscape, use shallower bars and rows. */
export const SHORT_HEIGHT = 480;
