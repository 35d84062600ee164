import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStylesHook, radii, spacing } from '../theme';
import { SeparatedText } from './SeparatedText';

interface Props extends PropsWithChildren {
  title?: string;
  /** Adds a border, for a card on a plain background. */
  isOutlined?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, isOutlined, style, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.padded, isOutlined && styles.outlined, style]}>
      {title && (
        <SeparatedText variant="label" color="textMuted" role="heading">
          {title}
        </SeparatedText>
      )}
      {children}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of `ListRow`s or `ItemRow`s, with a divider between them. */
export function RowGroup({ isOutlined, style, children }: Omit<Props, 'title'>) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isOutlined && styles.outlined, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { paddingHorizontal: spacing.lg, borderRadius: radii.card, backgroundColor: colors.card },
  padded: { paddingVertical: spacing.lg, gap: spacing.sm },
  outlined: { borderWidth: 1, borderColor: colors.border },
  divider: { height: 1, backgroundColor: colors.border },
}));
