import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';

import { useListings } from '../../../data/queries/listings';
import { CATEGORIES, CATEGORY_LABELS, MEMBER_MADE_CATEGORIES } from '../../../domain/listings';
import { Icon } from '../../components/Icon';
import { CATEGORY_ICONS } from '../../components/listings/categoryIcons';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useScrollEdge } from '../../hooks/useScrollEdge';
import { radii, spacing, useTheme } from '../../theme';
import { MadeByMembers } from './MadeByMembers';

const MEMBER_MADE_FILTERS = { category: MEMBER_MADE_CATEGORIES, limit: 10 };

export function CategoriesSection() {
  const navigation = useNavigation();
  const { categoryTints, isLargeText } = useTheme();
  const { query, refresh } = useListings('home', MEMBER_MADE_FILTERS);
  const { scrollEdge, onScroll } = useScrollEdge();
  useRefetchOnFocus(query);
  return (
    <>
      {scrollEdge}
      <ScrollView
        onScroll={onScroll}
        scrollEventThrottle={16}
        refreshControl={useRefreshControl(refresh)}
        contentContainerStyle={[styles.content, { paddingBottom: useBottomClearance() }]}
      >
        <Row isWrapping align="stretch" style={styles.tiles}>
          {CATEGORIES.map(category => (
            <Touchable
              key={category}
              onPress={() => navigation.navigate('Search', { categories: [category] })}
              style={[
                styles.tile,
                isLargeText && styles.wideTile,
                { backgroundColor: categoryTints[category] },
              ]}
            >
              <Icon name={CATEGORY_ICONS[category]} size={26} />
              <Text variant="caption" align="center">
                {CATEGORY_LABELS[category]}
              </Text>
            </Touchable>
          ))}
        </Row>
        <MadeByMembers query={query} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs },
  tiles: { gap: 10, paddingHorizontal: spacing.gutter },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 96,
    alignItems: 'center',
    gap: spacing.sm,
    // A fixed offset aligns the icons when one label wraps.
    paddingTop: 22,
    padding: spacing.xs,
    borderRadius: radii.photo,
  },
  wideTile: {
    flexBasis: '100%',
    minHeight: 64,
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: spacing.xs,
  },
});
