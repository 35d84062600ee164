import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../data/api/connection';
import { useConfig, useFormatMoney } from '../../../data/queries/config';
import { parseListingPrice } from '../../../domain/listingForm';
import { calculateFeeMinor } from '../../../domain/money';
import { useDraftValue } from '../../../store/drafts';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Icon } from '../../components/Icon';
import { OfflineHint } from '../../components/Offline';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing, useTheme } from '../../theme';
import type { FieldsProps } from './useListingForm';

interface Props extends FieldsProps {
  mode: 'create' | 'edit';
  draftKey: string;
  isManaging: boolean;
  error: unknown;
  isBusy: boolean;
  onSubmit(): void;
}

function FeePreview({ form, isManaging }: Pick<Props, 'form' | 'isManaging'>) {
  const formatMoney = useFormatMoney();
  const { isLargeText } = useTheme();
  const price = useWatch({ control: form.control, name: 'price' });
  const { priceMinor } = parseListingPrice(price, useConfig());
  if (priceMinor === undefined) {
    return (
      <Text variant="small" color="textMuted" style={styles.preview}>
        Free to list. 10% fee when it sells.
      </Text>
    );
  }
  return (
    <Text aria-live="polite" variant={isLargeText ? 'small' : 'body'} style={styles.preview}>
      {isManaging ? 'She receives' : 'You receive'}{' '}
      <Text variant={isLargeText ? 'label' : 'bodyStrong'} color="success">
        {formatMoney(priceMinor - calculateFeeMinor(priceMinor))}
      </Text>{' '}
      after 10% fee.
    </Text>
  );
}

export function ListingFormFooter({ mode, draftKey, error, isBusy, onSubmit, ...props }: Props) {
  const isOnline = useIsOnline();
  const { isLargeText } = useTheme();
  const hasDraft = useDraftValue(draftKey) !== undefined;
  const createLabel = props.isManaging ? 'Send to seller' : 'Publish';
  return (
    <>
      <ErrorNotice
        error={error}
        title={mode === 'create' ? 'Not published. Your draft is saved.' : 'Not saved yet'}
      />
      {(isOnline || !isLargeText) && (
        <Row justify="space-between" isWrapping style={styles.summary}>
          <FeePreview {...props} />
          {hasDraft && mode === 'create' && !isLargeText && (
            <Row gap="xs">
              <Icon name="check" size={14} color="textMuted" />
              <Text variant="small" color="textMuted">
                Draft saved
              </Text>
            </Row>
          )}
        </Row>
      )}
      <OfflineHint align={isLargeText ? 'center' : 'left'} />
      <Button
        label={mode === 'create' ? createLabel : 'Save changes'}
        isBusy={isBusy}
        isDisabled={!isOnline}
        onPress={onSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 22, columnGap: spacing.sm },
  preview: { flexShrink: 1 },
});
