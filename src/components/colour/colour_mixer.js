import {colord} from 'colord';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {RADII, SPACING, TOUCH_TARGET} from '../../theme/tokens';
import {ColourField} from './colour_field';

const MAX_HUE = 359;
const HUE_STOPS = [0, 60, 120, 180, 240, 300, 360];
const HUE_BAR_HEIGHT = 16;

const getPureColour = hue => colord({h: hue, s: 100, v: 100}).toHex();

/** Picks `hsv`, `{h, s, v}`, with a saturation and brightness area above a hue bar. */
export function ColourMixer({hsv, onChange}) {
  const pureColour = getPureColour(hsv.h);
  const fill = {width: '100%', height: '100%', rx: RADII.card};
  return (
    <View style={styles.mixer}>
      <ColourField
        label="Shade"
        upLabel="Lighter"
        downLabel="Darker"
        position={{x: hsv.s / 100, y: 1 - hsv.v / 100}}
        thumbColour={colord(hsv).toHex()}
        onChange={({x, y}) => onChange({...hsv, s: x * 100, v: (1 - y) * 100})}
        style={styles.shadeField}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="saturation" x1="0" y1="0" x2="1" y2="0">
              <Stop offset="0" stopColor="white" />
              <Stop offset="1" stopColor={pureColour} />
            </LinearGradient>
            <LinearGradient id="brightness" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor="black" stopOpacity="0" />
              <Stop offset="1" stopColor="black" stopOpacity="1" />
            </LinearGradient>
          </Defs>
          <Rect {...fill} fill="url(#saturation)" />
          <Rect {...fill} fill="url(#brightness)" />
        </Svg>
      </ColourField>
      <ColourField
        label="Hue"
        position={{x: hsv.h / MAX_HUE, y: 0.5}}
        thumbColour={pureColour}
        onChange={({x}) => onChange({...hsv, h: x * MAX_HUE})}
        style={styles.hueField}>
        <Svg width="100%" height={HUE_BAR_HEIGHT}>
          <Defs>
            <LinearGradient id="hue" x1="0" y1="0" x2="1" y2="0">
              {HUE_STOPS.map(hue => (
                <Stop
                  key={hue}
                  offset={hue / 360}
                  stopColor={getPureColour(hue)}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect {...fill} rx={HUE_BAR_HEIGHT / 2} fill="url(#hue)" />
        </Svg>
      </ColourField>
    </View>
  );
}

const styles = StyleSheet.create({
  mixer: {gap: SPACING.sm},
  shadeField: {height: 160},
  hueField: {height: TOUCH_TARGET, justifyContent: 'center'},
});
