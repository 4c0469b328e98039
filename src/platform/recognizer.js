import {NativeModules, Platform} from 'react-native';

/**
 * Vision on iOS, ML Kit Digital Ink on Android. ML Kit reports usage metrics to
 * Google, and stays uninitialised until `prepare` is called.
 */
export const recognizer = {
  requiresConsent: Platform.OS === 'android',

  prepare: () => NativeModules.DayleafRecognizer.prepare(),

  /** Each stroke crosses to native code as [x, y, t, x, y, t, …]. */
  recogniseLines: lines =>
    NativeModules.DayleafRecognizer.recogniseLines(
      lines.map(({width, height, strokes}) => ({
        // A dot or a straight rule has no extent, which both engines reject.
        width: Math.max(width, 1),
        height: Math.max(height, 1),
        strokes: strokes.map(points =>
          points.flatMap(({x, y, t}) => [x, y, t]),
        ),
      })),
    ),
};
