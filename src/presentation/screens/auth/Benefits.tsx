import { StyleSheet } from 'react-native';

import { IconCircle } from '../../components/IconCircle';
import { IconList, type IconListItem } from '../../components/IconList';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

const BENEFITS: IconListItem[] = [
  {
    icon: 'badge-check',
    title: 'Verified members',
    message: 'Our team checks every buyer and seller.',
  },
  {
    icon: 'shield-check',
    title: 'Buyer protection',
    message: 'A full refund if it isn’t as described.',
  },
  { icon: 'truck', title: 'Doorstep pickup', message: 'List for free. We collect what you sell.' },
];

export function BenefitList() {
  return <IconList items={BENEFITS} />;
}

/** The benefits side by side. */
export function BenefitStrip() {
  return (
    <Row align="flex-start" style={styles.strip}>
      {BENEFITS.map(({ icon, title }) => (
        <Column key={title} flex={1} gap="xs" align="center">
          <IconCircle icon={icon} />
          <Text variant="caption" color="textMuted" align="center">
            {title}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ strip: { marginTop: spacing.md } });
