import { useNavigation } from '@react-navigation/native';

import { useConfig } from '../../../data/queries/config';
import { useMe, useMeQuery } from '../../../data/queries/me';
import { formatDate } from '../../../domain/dates';
import { formatPhone } from '../../../domain/phones';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { StatusHero } from '../../components/StatusHero';
import { Timeline } from '../../components/Timeline';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const PENDING_HERO = {
  icon: 'hourglass',
  tone: 'warning',
  title: 'We’re reviewing your details',
  message: 'We’ll email you as soon as we’ve decided. Until then you can browse and save items.',
} as const;

const APPROVED_HERO = {
  icon: 'badge-check',
  tone: 'success',
  title: 'You’re verified',
  message: 'You can buy, sell and message. We’ve deleted your selfie and ID photo.',
} as const;

/** The status of a member who is pending or approved. */
export function VerificationProgress() {
  const navigation = useNavigation();
  const { phoneRegion } = useConfig();
  const { refetch } = useMeQuery();
  const { verification, displayName, birthDate, phone } = useMe();
  const isApproved = verification === 'approved';
  const hero = isApproved ? APPROVED_HERO : PENDING_HERO;
  useAnnouncement(hero.title);
  return (
    <Screen
      header={<Header title="Verification" />}
      background="grouped"
      onRefresh={refetch}
      footer={
        <Button label={isApproved ? 'Done' : 'Browse while you wait'} onPress={navigation.goBack} />
      }
    >
      <StatusHero {...hero} />
      <Card>
        <Timeline
          steps={[
            { label: 'Details sent', status: 'done' },
            { label: 'Review by our team', status: isApproved ? 'done' : 'current' },
            { label: 'Buy, sell and message', status: isApproved ? 'done' : 'upcoming' },
          ]}
        />
      </Card>
      <Card title="Your details">
        {displayName && <DetailRow label="Full name" value={displayName} />}
        {birthDate && <DetailRow label="Date of birth" value={formatDate(birthDate)} />}
        {phone && <DetailRow label="Phone" value={formatPhone(phone, phoneRegion)} />}
      </Card>
    </Screen>
  );
}
