import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, type Ref, useContext, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';

import { countCharacters } from '../../domain/text';
import { createStylesHook, radii, sizes, spacing, useTheme } from '../theme';
import { Field, type FieldProps } from './Field';
import { SheetContext } from './SheetFooter';

const WRAPPING_PROPS = {
  multiline: true,
  scrollEnabled: false,
  submitBehavior: 'blurAndSubmit',
} as const;

export interface TextFieldProps extends Omit<TextInputProps, 'style'>, Omit<FieldProps, 'counter'> {
  label: string;
  /** Shows a counter. Longer text is kept, for the form's schema to refuse. */
  characterLimit?: number;
  /** Wraps a long single-line value instead of scrolling it sideways. */
  isWrapping?: boolean;
  leading?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A sheet moves above the keyboard only for its own input component. */
export function useInputComponent(): typeof TextInput {
  return useContext(SheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
}

export function TextField({
  label,
  hint,
  error,
  style,
  characterLimit,
  isWrapping,
  leading,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useInputComponent();
  const counter = characterLimit
    ? `${countCharacters(inputProps.value ?? '')} / ${characterLimit}`
    : undefined;
  return (
    <Field label={label} counter={counter} hint={hint} error={error} style={style}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <Input
          aria-label={label}
          allowFontScaling={false}
          {...(isWrapping && WRAPPING_PROPS)}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.primary}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isWrapping && styles.wrapping,
            inputProps.multiline && styles.multiline,
          ]}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to one React Hook Form value. Typing re-renders only this field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export const useInputStyles = createStylesHook(({ colors, typography }) => ({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // No line height: iOS shifts the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
  },
  displayedValue: { paddingVertical: spacing.md },
  wrapping: { alignSelf: 'center' },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
}));
