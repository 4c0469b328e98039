import {toByteArray} from 'base64-js';
import {NativeModules, processColor} from 'react-native';

/** Literata with the system's fallback fonts, shaping and direction. */
export const textRenderer = {
  async renderLine({text, fontSize, colour, backgroundColour, scale}) {
    const {base64, width, height, baseline} =
      await NativeModules.DayleafTextRenderer.renderLine(
        text,
        fontSize,
        processColor(colour),
        processColor(backgroundColour),
        scale,
      );
    return {jpeg: toByteArray(base64), width, height, baseline};
  },

  /** Wraps each paragraph as a text input does. Lines keep trailing spaces. */
  breakLines: ({texts, fontSize, width}) =>
    NativeModules.DayleafTextRenderer.breakLines(texts, fontSize, width),
};
