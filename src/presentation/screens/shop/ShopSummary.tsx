import { useNavigation } from '@react-navigation/native';

import { formatMonth } from '../../../domain/dates';
import type { Schemas } from '../../../types/api';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { createStylesHook, radii, spacing, useTheme } from '../../theme';

function Statistic({ value, label }: { value: string; label: string }) {
  return (
    <Column accessible align="center" style={useStyles().statistic}>
      <Text variant="heading">{value}</Text>
      <Text variant="small" color="textMuted">
        {label}
      </Text>
    </Column>
  );
}

export function ShopSummary({ shop }: { shop: Schemas['PublicShopResponse'] }) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <Column gap="lg" style={styles.summary}>
      <Row gap="lg">
        <Avatar name={shop.name} size={72} />
        <Column flex={1} gap="xs" align="flex-start">
          <Text variant="title" role="heading">
            {shop.name}
          </Text>
          {shop.isVerified && (
            <StatusPill
              tone="success"
              icon="badge-check"
              label={isLargeText ? 'Verified' : 'Verified member'}
            />
          )}
        </Column>
      </Row>
      <Row isWrapping style={styles.statistics}>
        <Statistic value={shop.listingCount.toLocaleString()} label="For sale" />
        <Statistic
          value={shop.saleCount.toLocaleString()}
          label={shop.saleCount === 1 ? 'Sale' : 'Sales'}
        />
        <Statistic value={formatMonth(shop.createdAt)} label="Opened" />
      </Row>
      {shop.isOwner && (
        <Button
          label="Manage my shop"
          variant="secondary"
          size="compact"
          onPress={() => navigation.navigate('MyShop')}
        />
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  summary: { paddingBottom: spacing.lg },
  statistics: { borderRadius: radii.card, backgroundColor: colors.surface },
  statistic: { flexGrow: 1, flexBasis: isLargeText ? 'auto' : 0, padding: 10 },
}));
