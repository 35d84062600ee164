import { Linking, StyleSheet } from 'react-native';

import { useConfig } from '../../../data/queries/config';
import { RowGroup } from '../../components/Card';
import { Header } from '../../components/Header';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useShowToast } from '../../components/Toast';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

interface Topic {
  icon: IconName;
  label: string;
  description: string;
}

const SECTIONS: Record<string, Topic[]> = {
  'Common questions': [
    {
      icon: 'tag',
      label: 'What does selling cost?',
      description: 'Listing is free. We keep 10% of the price when an item sells.',
    },
    {
      icon: 'truck',
      label: 'How do I send what I’ve sold?',
      description:
        'Accept the order and a courier collects it from you. Write the tracking number on the parcel.',
    },
    {
      icon: 'landmark',
      label: 'When am I paid?',
      description:
        'An order completes when the buyer confirms it, or 3 days after delivery. We pay you a day later.',
    },
    {
      icon: 'flag',
      label: 'Someone is bothering me',
      description: 'Open the menu on her listing or in your conversation to report or block her.',
    },
  ],
  'What we store, and who sees it': [
    {
      icon: 'user',
      label: 'Your details',
      description:
        'We store your name, phone number, email address and date of birth. Other members see only your first name or shop name, and your city.',
    },
    {
      icon: 'id-card',
      label: 'Your selfie and ID',
      description: 'Only our review team sees them, and we delete them once we’ve decided.',
    },
    {
      icon: 'map-pin',
      label: 'Your addresses',
      description: 'The courier gets the address and its phone number. Other members never do.',
    },
    {
      icon: 'image',
      label: 'Your photos',
      description:
        'We remove the location from every photo. Listing photos are public. Claim photos are seen by the other member and our team.',
    },
    {
      icon: 'message-circle',
      label: 'Your messages',
      description: 'Our team reads a conversation only if it’s reported or its order has a claim.',
    },
    {
      icon: 'trash-2',
      label: 'When you leave',
      description:
        'Deleting your account erases your details. Past orders stay, under “Former member”.',
    },
  ],
};

export function HelpScreen({ navigation }: ScreenProps<'Help'>) {
  const { supportEmail } = useConfig();
  const showToast = useShowToast();

  function openMailApp() {
    Linking.openURL(`mailto:${supportEmail}`).catch(() =>
      showToast(`We couldn’t open a mail app. Write to ${supportEmail}.`),
    );
  }

  return (
    <Screen header={<Header title="Help and privacy" />} background="grouped">
      <RowGroup>
        <ListRow
          icon="mail"
          label="Email our team"
          // The zero-width space lets a long address wrap at the @.
          description={supportEmail.replace('@', '@\u200b')}
          onPress={openMailApp}
        />
        <ListRow
          icon="shield-check"
          label="A problem with an order"
          description="How buyer protection works"
          onPress={() => navigation.navigate('BuyerProtection')}
        />
      </RowGroup>
      {Object.entries(SECTIONS).map(([title, topics]) => (
        <Column key={title} gap="sm" style={styles.section}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <RowGroup>
            {topics.map(topic => (
              <ListRow key={topic.label} {...topic} />
            ))}
          </RowGroup>
        </Column>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.sm } });
