import {createStylesHook} from '../../../theme/theme';
import {RADII, SHADOWS} from '../../../theme/tokens';
import {PalmGuard} from '../palm_guard';

/** A row of controls that floats above the page. */
export function FloatingSurface({style, ...props}) {
  const styles = useStyles();
  return <PalmGuard style={[styles.surface, style]} {...props} />;
}

const useStyles = createStylesHook(colours => ({
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: RADII.pill,
    backgroundColor: colours.surface,
    boxShadow: SHADOWS.floating,
  },
}));
