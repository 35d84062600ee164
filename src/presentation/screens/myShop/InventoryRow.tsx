import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useFormatMoney } from '../../../data/queries/config';
import { formatInventorySummary, type InventoryItem } from '../../../domain/inventory';
import type { ListingDraft } from '../../../domain/listingForm';
import { isPhotoFile } from '../../../domain/photos';
import { useServices } from '../../../services/ServicesContext';
import { Divider, RowGroup } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ItemRow } from '../../components/ItemRow';
import { StatusPill } from '../../components/StatusPill';
import { createStylesHook, radii, spacing } from '../../theme';

function ItemStatus({ item }: { item: InventoryItem }) {
  const formatMoney = useFormatMoney();
  if (item.proposedPriceMinor !== null) {
    return <StatusPill tone="primary" label={`${formatMoney(item.proposedPriceMinor)} proposed`} />;
  }
  if (item.hasPrepDatePassed && item.quantity > 0) {
    return <StatusPill tone="warning" label="Date passed" />;
  }
  return item.state === 'draft' ? <StatusPill tone="neutral" label="Price not confirmed" /> : null;
}

interface Props {
  item: InventoryItem;
  isFirst: boolean;
  isLast: boolean;
  onOpenMenu(item: InventoryItem): void;
}

/** One row of a virtualized list, drawn so that consecutive rows form one card. */
export function InventoryRow({ item, isFirst, isLast, onOpenMenu }: Props) {
  const navigation = useNavigation();
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <View style={isFirst && styles.hiddenDivider}>
        <Divider />
      </View>
      {item.state === 'removed' ? (
        <ItemRow
          photoUrl={item.thumbnailUrl}
          title={item.title}
          subtitle={`Taken down by our team: ${item.takedownReason}`}
        />
      ) : (
        <ItemRow
          photoUrl={item.thumbnailUrl}
          title={item.title}
          subtitle={formatInventorySummary(item, formatMoney)}
          status={<ItemStatus item={item} />}
          onPress={() => navigation.navigate('ListingDetail', { listingId: item.id })}
          action={
            <View style={styles.menuButton}>
              <IconButton
                icon="ellipsis"
                label={`Options for ${item.title}`}
                onPress={() => onOpenMenu(item)}
              />
            </View>
          }
        />
      )}
    </View>
  );
}

export function LocalDraftRow({ draft, onPress }: { draft: ListingDraft; onPress(): void }) {
  const { photoStore } = useServices();
  const cover = draft.photos?.find(isPhotoFile);
  return (
    <RowGroup>
      <ItemRow
        photoUrl={cover && photoStore.getPhotoUri(cover)}
        title={draft.title?.trim() || 'Untitled draft'}
        subtitle="Saved on this phone"
        status={<StatusPill tone="primary" label="Continue" />}
        onPress={onPress}
      />
    </RowGroup>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  // The list ignores a one-point change in the height of a recycled row, so the divider stays.
  hiddenDivider: { opacity: 0 },
  menuButton: { marginRight: -spacing.sm },
}));
