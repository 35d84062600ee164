import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { CODE_LENGTH, extractCode } from '../../../domain/signIn';
import { Field } from '../../components/Field';
import { Text } from '../../components/Text';
import { useInputStyles } from '../../components/TextField';
import { spacing } from '../../theme';

interface Props {
  code: string;
  onChange(code: string): void;
  error?: string;
}

export function CodeInput({ code, onChange, error }: Props) {
  const inputStyles = useInputStyles();
  return (
    <Field error={error}>
      <CodeField
        aria-label="Sign-in code"
        autoFocus
        inputMode="numeric"
        textContentType="oneTimeCode"
        cellCount={CODE_LENGTH}
        // The default limit would cut the last digit from a pasted "123 456".
        maxLength={undefined}
        // Android offers Paste only while the caret is shown.
        caretHidden={false}
        value={code}
        onChangeText={text => onChange(extractCode(text))}
        rootStyle={styles.row}
        textInputStyle={styles.input}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[
              inputStyles.box,
              styles.cell,
              Boolean(error) && inputStyles.invalid,
              isFocused && styles.focusedCell,
              isFocused && !error && inputStyles.focused,
            ]}
          >
            <Text variant="title">{symbol}</Text>
          </View>
        )}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  // The cells draw the digits, and the input only covers them.
  input: { color: 'transparent' },
  cell: { flex: 1, minHeight: 60, justifyContent: 'center', paddingHorizontal: 0 },
  focusedCell: { borderWidth: 2 },
});
