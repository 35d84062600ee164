import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePhoneRegionsQuery } from '../../../data/queries/auth';
import { filterPhoneRegions, formatCallingCode } from '../../../domain/phones';
import { Icon } from '../../components/Icon';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Sheet } from '../../components/Sheet';
import { Skeleton, SkeletonLine } from '../../components/Skeleton';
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
        <Skeleton gap={0}>
          {Array.from({ length: 10 }, (_, index) => (
            <Row key={index} justify="space-between" style={styles.region}>
              <SkeletonLine width="45%" />
              <SkeletonLine width={36} />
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
    <Touchable
      key={match.region}
      aria-label={`${match.name} +${match.callingCode}${match.region === region ? ', selected' : ''}`}
      onPress={() => onChange(match.region)}
      style={styles.region}
    >
      <Text
        variant="bodyStrong"
        color={match.region === region ? 'primary' : 'text'}
        style={styles.regionName}
      >
        {match.name}
      </Text>
      {match.region === region && <Icon name="check" color="primary" />}
      <Text color="textMuted">+{match.callingCode}</Text>
    </Touchable>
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
        placeholder="Search"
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
  region: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  regionName: { flex: 1 },
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
