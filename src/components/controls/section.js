import {Children, Fragment} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {Card} from './card';
import {Text} from './text';

export function SectionHeading({children, style}) {
  return (
    <Text role="heading" variant="overline" tone="textSecondary" style={style}>
      {children}
    </Text>
  );
}

/** A card of rows with dividers. `header` fills the card's top, above the rows. */
export function Section({title, header, footer, children}) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title && <SectionHeading>{title}</SectionHeading>}
      <Card>
        {header}
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer && (
        <Text variant="caption" tone="textSecondary">
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colours => ({
  section: {gap: SPACING.sm},
  divider: {
    height: 1,
    marginHorizontal: SPACING.lg,
    backgroundColor: colours.border,
  },
}));
