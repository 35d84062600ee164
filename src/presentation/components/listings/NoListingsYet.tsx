import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useVerificationGate } from '../../hooks/useVerificationGate';
import { createStylesHook, radii } from '../../theme';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { CATEGORY_ICONS } from './categoryIcons';

function FannedCards() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.card, styles.leftCard]}>
        <Icon name={CATEGORY_ICONS.fashion} size={32} color="primary" />
      </View>
      <View style={[styles.card, styles.rightCard]}>
        <Icon name={CATEGORY_ICONS.food} size={32} color="primary" />
      </View>
      <View style={[styles.card, styles.frontCard]}>
        <Icon name={CATEGORY_ICONS.clothes} size={34} color="primary" />
      </View>
    </View>
  );
}

/** The state of a marketplace with nothing for sale. */
export function NoListingsYet() {
  const navigation = useNavigation();
  const runIfVerified = useVerificationGate();
  return (
    <EmptyState
      illustration={<FannedCards />}
      title="No listings yet — be the first to sell."
      message="Listing is free and takes under a minute."
      action={{
        label: 'Sell an item',
        onPress: () => runIfVerified(() => navigation.navigate('ListingForm')),
      }}
    />
  );
}

const useStyles = createStylesHook(({ colors, categoryTints }) => ({
  illustration: { width: 220, height: 130, alignItems: 'center', marginTop: 20 },
  card: {
    position: 'absolute',
    width: 82,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.background,
  },
  leftCard: {
    left: 10,
    top: 16,
    backgroundColor: categoryTints.fashion,
    transform: [{ rotate: '-14deg' }],
  },
  rightCard: {
    right: 10,
    top: 16,
    backgroundColor: categoryTints.accessories,
    transform: [{ rotate: '14deg' }],
  },
  frontCard: { backgroundColor: categoryTints.books },
}));
