import {View} from 'react-native';
import {createStylesHook} from '../../theme/theme';
import {RADII} from '../../theme/tokens';
import {Touchable} from './touchable';

/** A bordered surface; with `onPress` it is a button. */
export function Card({style, ...props}) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const useStyles = createStylesHook(colours => ({
  card: {
    backgroundColor: colours.surface,
    borderColor: colours.border,
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
}));
