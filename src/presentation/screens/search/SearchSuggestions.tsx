import { StyleSheet } from 'react-native';

import { CATEGORIES, type Category, CATEGORY_LABELS } from '../../../domain/listings';
import { Button } from '../../components/Button';
import { Chip, ChipGroup, ChipScroller } from '../../components/Chip';
import { CATEGORY_ICONS } from '../../components/listings/categoryIcons';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { useRecentSearches } from './useRecentSearches';

interface Props {
  onSelectText(text: string): void;
  onSelectCategory(category: Category): void;
}

/** What the search screen offers above the newest listings, until she types or filters. */
export function SearchSuggestions({ onSelectText, onSelectCategory }: Props) {
  const { recentSearches, clearSearches } = useRecentSearches();
  return (
    <Column gap="md" style={styles.suggestions}>
      {recentSearches.length > 0 && (
        <Column>
          <Row>
            <Text variant="heading" role="heading" style={styles.title}>
              Recent searches
            </Text>
            <Button
              label="Clear"
              accessibilityLabel="Clear recent searches"
              variant="text"
              size="compact"
              onPress={clearSearches}
              style={styles.clearButton}
            />
          </Row>
          <ChipGroup>
            {recentSearches.map(text => (
              <Chip
                key={text}
                role="button"
                icon="history"
                label={text}
                onPress={() => onSelectText(text)}
              />
            ))}
          </ChipGroup>
        </Column>
      )}
      <Column gap="sm">
        <Text variant="heading" role="heading">
          Categories
        </Text>
        <ChipScroller>
          {CATEGORIES.map(category => (
            <Chip
              key={category}
              role="button"
              icon={CATEGORY_ICONS[category]}
              label={CATEGORY_LABELS[category]}
              onPress={() => onSelectCategory(category)}
            />
          ))}
        </ChipScroller>
      </Column>
      <Text variant="heading" role="heading">
        Just listed
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  suggestions: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  title: { flex: 1 },
  clearButton: { paddingRight: 0 },
});
