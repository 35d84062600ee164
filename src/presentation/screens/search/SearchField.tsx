import { TextInput, type TextInputProps } from 'react-native';

import { useConfig } from '../../../data/queries/config';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SEARCH_PLACEHOLDER, SearchPill } from '../../components/listings/SearchPill';
import { useInputStyles } from '../../components/TextField';
import { useTheme } from '../../theme';

interface Props extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: Props) {
  const { colors } = useTheme();
  return (
    <SearchPill>
      <Icon name="search" size={20} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label="Search listings"
        placeholder={SEARCH_PLACEHOLDER}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primary}
        allowFontScaling={false}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={useConfig().limits.maxSearchLength}
        style={useInputStyles().input}
        {...props}
      />
      {props.value ? (
        <IconButton icon="x" label="Clear search" onPress={() => props.onChangeText('')} />
      ) : null}
    </SearchPill>
  );
}
