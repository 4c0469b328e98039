import {PNG} from 'pngjs';

const CHARACTER_WIDTH_PER_FONT_SIZE = 0.55;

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
    const width = Math.ceil(
      [...text].length * fontSize * CHARACTER_WIDTH_PER_FONT_SIZE,
    );
    const png = PNG.sync.write(new PNG({width, height: fontSize}), {
      colorType: 2,
      bgColor: {red: 0, green: 0, blue: 0},
    });
    return {
      png: new Uint8Array(png),
      width,
      height: fontSize,
      baseline: fontSize,
    };
  },
};
