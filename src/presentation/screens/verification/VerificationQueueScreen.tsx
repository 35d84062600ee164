import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useVerificationQueueQuery } from '../../../data/queries/verification';
import { formatAge } from '../../../domain/dates';
import type { Schemas } from '../../../types/api';
import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { PagedList } from '../../components/PagedList';
import { ScreenFrame } from '../../components/Screen';
import { RowsSkeleton } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ScreenProps } from '../../navigation/routes';
import { spacing, useTheme } from '../../theme';

function RequestRow({ request }: { request: Schemas['VerificationRequestSummary'] }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Touchable
        onPress={() => navigation.navigate('VerificationReview', { requestId: request.id })}
      >
        <Row gap="md" style={styles.row}>
          {!useTheme().isLargeText && <Avatar name={request.displayName} />}
          <Column flex={1}>
            <Text variant="bodyStrong">{request.displayName}</Text>
            <Row gap="sm" isWrapping>
              <Text variant="small" color="textMuted">
                Waiting {formatAge(request.createdAt)}
              </Text>
              {request.isResubmission && <StatusPill label="Resubmitted" tone="warning" />}
            </Row>
          </Column>
          <Icon name="chevron-right" size={18} color="textMuted" />
        </Row>
      </Touchable>
    </RowGroup>
  );
}

export function VerificationQueueScreen({ navigation }: ScreenProps<'VerificationQueue'>) {
  return (
    <ScreenFrame header={<Header title="Verifications" />} background="grouped">
      <PagedList
        query={useVerificationQueueQuery()}
        skeleton={<RowsSkeleton leading="avatar" />}
        renderItem={({ item }) => <RequestRow request={item} />}
        emptyState={
          <EmptyState
            icon="badge-check"
            tone="success"
            title="Nobody is waiting"
            message="New requests appear here, oldest first."
            action={{ label: 'Back to Staff', onPress: navigation.goBack }}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.lg } });
