const CHARACTER_WIDTH_PER_FONT_SIZE = 0.55;
const BLACK_PIXEL_JPEG = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAMCAgICAgMCAgIDAwMDBAYEBAQEBAgGBgUGCQgKCgkICQkKDA8MCgsOCwkJDRENDg8QEBEQCgwSExIQEw8QEBD/wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAACf/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AKp//2Q==',
  'base64',
);

/**
 * The `textRenderer` service without a text engine: every character has one
 * width, and a rendered line is a black box. Browser tests use a real engine.
 */
export const textRenderer = {
  async breakLines({texts, fontSize, width}) {
    const length = Math.floor(
      width / (fontSize * CHARACTER_WIDTH_PER_FONT_SIZE),
    );
    const line = new RegExp(`.{1,${length}}(?: +|$)|.{${length}}`, 'gu');
    return texts.map(text => text.match(line));
  },

  async renderLine({text, fontSize}) {
    return {
      jpeg: new Uint8Array(BLACK_PIXEL_JPEG),
      width: [...text].length * fontSize * CHARACTER_WIDTH_PER_FONT_SIZE,
      height: fontSize,
      baseline: fontSize,
    };
  },
};
