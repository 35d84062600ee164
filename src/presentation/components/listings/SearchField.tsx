import { TextInput, type TextInputProps } from 'react-native';

import { useConfig } from '../../../data/queries/config';
import { useTheme } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useInputStyles } from '../TextField';
import { SearchPill, type SearchPillProps, useSearchPlaceholder } from './SearchPill';

interface Props
  extends
    SearchPillProps,
    Pick<
      TextInputProps,
      'aria-label' | 'autoCapitalize' | 'autoFocus' | 'placeholder' | 'onSubmitEditing'
    > {
  shortPlaceholder?: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({
  placeholder = 'Search Sorella',
  shortPlaceholder,
  isOnGroupedBackground,
  ...props
}: Props) {
  const { colors, isLargeText, typography } = useTheme();
  return (
    <SearchPill isOnGroupedBackground={isOnGroupedBackground}>
      {!isLargeText && <Icon name="search" size={20} color="textMuted" />}
      <TextInput
        role="searchbox"
        aria-label="Search listings"
        placeholder={useSearchPlaceholder(placeholder, shortPlaceholder)}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primary}
        allowFontScaling={false}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={useConfig().limits.maxSearchLength}
        style={[useInputStyles().input, { fontSize: typography.searchInput.fontSize }]}
        {...props}
      />
      {props.value ? (
        <IconButton icon="x" label="Clear search" onPress={() => props.onChangeText('')} />
      ) : null}
    </SearchPill>
  );
}
