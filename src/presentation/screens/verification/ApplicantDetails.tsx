import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { formatAge, formatDate } from '../../../domain/dates';
import { formatPhone } from '../../../domain/phones';
import { calculateAgeYears } from '../../../domain/verification';
import type { Schemas } from '../../../types/api';
import { Card, Divider } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Notice } from '../../components/Notice';
import { Photo } from '../../components/Photo';
import { Row } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii, spacing } from '../../theme';

const PHOTO_LABELS = ['Selfie', 'ID photo'];

function ApplicantPhotos({ urls }: { urls: string[] }) {
  const navigation = useNavigation();
  return (
    <Row gap="md">
      {PHOTO_LABELS.map((label, index) => (
        <Touchable
          key={label}
          aria-label={`Zoom in: ${label}`}
          onPress={() => navigation.navigate('PhotoViewer', { urls, index })}
          style={styles.photoButton}
        >
          <Photo uri={urls[index]} fit="contain" style={styles.photo} />
          <StatusPill label={label} tone="overlay" icon="zoom-in" />
        </Touchable>
      ))}
    </Row>
  );
}

export function ApplicantDetails({ request }: { request: Schemas['VerificationRequestDetail'] }) {
  const { selfieUrl, idPhotoUrl, birthDate, phone, previousRejectReason } = request;
  return (
    <>
      {selfieUrl && idPhotoUrl && <ApplicantPhotos urls={[selfieUrl, idPhotoUrl]} />}
      <Card>
        <Text variant="title" role="heading">
          {request.displayName}
        </Text>
        <Divider />
        {birthDate && (
          <DetailRow
            label="Date of birth"
            value={`${formatDate(birthDate)} (${calculateAgeYears(birthDate)})`}
          />
        )}
        {phone && <DetailRow label="Phone" value={formatPhone(phone)} />}
        {request.declaredWoman && <DetailRow label="Declared" value="“I am a woman”" />}
        <DetailRow label="Sent" value={`${formatAge(request.createdAt)} ago`} />
      </Card>
      {previousRejectReason && (
        <Notice
          tone="warning"
          icon="history"
          title="Rejected or revoked before"
          message={previousRejectReason}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photoButton: {
    flex: 1,
    aspectRatio: 5 / 6,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: spacing.sm,
  },
  photo: { ...StyleSheet.absoluteFill, borderRadius: radii.photo },
});
