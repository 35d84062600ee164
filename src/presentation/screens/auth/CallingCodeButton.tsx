import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePhoneRegionsQuery } from '../../../data/queries/auth';
import { filterPhoneRegions, formatCallingCode } from '../../../domain/phones';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Sheet } from '../../components/Sheet';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Row } from '../../components/Stack';
import { StatusHero } from '../../components/StatusHero';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme';

interface Props {
  region: string;
  onChange(region: string): void;
}

function RegionRows({ region, onChange, searchText }: Props & { searchText: string }) {
  const query = usePhoneRegionsQuery();
  if (!query.data) {
    return (
      <QueryPlaceholder query={query}>
        <Skeleton>
          {Array.from({ length: 10 }, (_, index) => (
            <Row key={index} justify="space-between" style={styles.placeholder}>
              <SkeletonBlock width="45%" height={14} />
              <SkeletonBlock width={36} height={14} />
            </Row>
          ))}
        </Skeleton>
      </QueryPlaceholder>
    );
  }
  const matches = filterPhoneRegions(query.data, searchText);
  if (matches.length === 0) {
    return <StatusHero title="No country found" message="Try its English name or its code." />;
  }
  const selectedFirst = [
    ...matches.filter(match => match.region === region),
    ...matches.filter(match => match.region !== region),
  ];
  return selectedFirst.map(match => (
    <ListRow
      key={match.region}
      label={match.name}
      description={match.region === region ? 'Selected' : undefined}
      value={`+${match.callingCode}`}
      hasChevron={false}
      onPress={() => onChange(match.region)}
    />
  ));
}

function RegionSearch(props: Props) {
  const [searchText, setSearchText] = useState('');
  // Keeps the sheet at full height while the matches change.
  const minHeight = useWindowDimensions().height;
  return (
    <>
      <TextField
        label="Country or code"
        leading={<Icon name="search" size={18} color="textMuted" />}
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
      />
      <View style={{ minHeight }}>
        <RegionRows {...props} searchText={searchText} />
      </View>
    </>
  );
}

/** Shows the calling code of `region` inside the phone field, and opens the country list. */
export function CallingCodeButton({ region, onChange }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const callingCode = formatCallingCode(region);
  return (
    <>
      <Touchable
        aria-label={`Country code: ${callingCode}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="button">{callingCode}</Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Choose your country">
        <RegionSearch
          region={region}
          onChange={chosenRegion => {
            setIsOpen(false);
            onChange(chosenRegion);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingVertical: spacing.md },
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
