import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SearchPill, useSearchPlaceholder } from '../../components/listings/SearchPill';
import { LogoMark } from '../../components/LogoMark';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme';

export function HomeHeader() {
  const navigation = useNavigation();
  return (
    <>
      <Row gap="sm">
        <LogoMark size={30} />
        <Text variant="headerWordmark" role="heading" aria-label="Sorella" style={styles.fill}>
          sorella
        </Text>
        <IconButton
          icon="heart"
          label="Saved items"
          variant="filled"
          onPress={() => navigation.navigate('Saved')}
        />
      </Row>
      <SearchPill>
        <Touchable
          aria-label="Search"
          onPress={() => navigation.navigate('Search')}
          style={styles.searchButton}
        >
          <Icon name="search" size={20} color="textMuted" />
          <Text variant="searchInput" color="textMuted" numberOfLines={1} style={styles.fill}>
            {useSearchPlaceholder('Search dresses, cakes, books')}
          </Text>
        </Touchable>
        <IconButton
          icon="sliders-horizontal"
          label="Filters"
          onPress={() => navigation.navigate('Search', { shouldOpenFilters: true })}
        />
      </SearchPill>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  searchButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
