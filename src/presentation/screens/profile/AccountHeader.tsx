import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useConfig } from '../../../data/queries/config';
import { useMe } from '../../../data/queries/me';
import { formatPhone } from '../../../domain/phones';
import type { User } from '../../../types/api';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { StatusPill, type StatusPillProps } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing, useTheme } from '../../theme';

const STATUS_PILLS: Record<User['verification'], StatusPillProps> = {
  none: { label: 'Not verified', tone: 'neutral', icon: 'circle-dashed' },
  pending: { label: 'In review', tone: 'warning', icon: 'hourglass' },
  approved: { label: 'Verified', tone: 'success', icon: 'badge-check' },
  rejected: { label: 'Not approved', tone: 'danger', icon: 'circle-alert' },
};

/** The member's name and verification status, with her next step while she is not verified. */
export function AccountHeader() {
  const navigation = useNavigation();
  const { phoneRegion } = useConfig();
  const { displayName, authSubject, verification, rejectReason } = useMe();
  const openVerification = () => navigation.navigate('Verification');
  const { isLargeText } = useTheme();
  const Layout = isLargeText ? Column : Row;
  return (
    <>
      <Touchable accessibilityHint="Opens your verification" onPress={openVerification}>
        <Layout gap={isLargeText ? 'sm' : 'lg'} style={styles.header}>
          <Avatar name={displayName} size={isLargeText ? 56 : 72} />
          <Column flex={isLargeText ? undefined : 1} gap="xs" align="flex-start">
            <Text variant="title" numberOfLines={2} style={styles.name}>
              {displayName ?? formatPhone(authSubject ?? '', phoneRegion)}
            </Text>
            <StatusPill {...STATUS_PILLS[verification]} />
          </Column>
        </Layout>
      </Touchable>
      {verification === 'none' && (
        <Card>
          <Text variant="heading">Get verified</Text>
          <Text color="textMuted">It takes a selfie and your ID. Then you can buy and sell.</Text>
          <Button
            label="Start verification"
            size="compact"
            onPress={openVerification}
            style={styles.button}
          />
        </Card>
      )}
      {verification === 'rejected' && (
        <Card>
          <Text variant="heading">We couldn’t verify you</Text>
          <Text color="textMuted">{rejectReason}</Text>
          <Button
            label="Try again"
            size="compact"
            onPress={openVerification}
            style={styles.button}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  button: { marginTop: spacing.xs },
  name: { maxWidth: '100%' },
});
