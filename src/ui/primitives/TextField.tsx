import { useState, type ReactElement, type Ref } from 'react';
import { useController, type FieldPathByValue, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { createStyles, sizes, spacing, typography, useTheme } from '../theme';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const KEYPADS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  // The decimal pads lack the slash and the space of "1 1/2".
  fraction: { keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  keypad?: keyof typeof KEYPADS;
  icon?: IconComponent;
  /** A unit after the value, such as "mL". */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hideLabel, hint, error, style, keypad = 'text', icon, suffix, onFocus, onBlur, ...inputProps } = props;
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const { colors, scheme, tones } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} style={style}>
      <View style={[inputStyles.frame, isFocused && inputStyles.focused, !!error && inputStyles.invalid]}>
        {icon && <Icon icon={icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSubtle}
          // Android draws the selection opaque, and has separate colors for the cursor and the handles.
          selectionColor={Platform.OS === 'android' ? tones.accent.border : colors.accent}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          keyboardAppearance={scheme}
          {...KEYPADS[keypad]}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {!!suffix && (
          <Text color="textSubtle" style={styles.suffix}>
            {suffix}
          </Text>
        )}
      </View>
    </Field>
  );
}

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<TextFieldProps, 'value' | 'defaultValue' | 'ref'> &
  Pick<UseControllerProps<Values, FieldPathByValue<Values, string>, Output>, 'control' | 'name' | 'rules'>;

/** A `TextField` bound to a react-hook-form field. A failed submit focuses the first one with an error. */
export function FormTextField<Values extends FieldValues, Output = Values>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  const { control, name, rules, onChangeText, error, ...fieldProps } = props;
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      error={fieldState.error?.message ?? error}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The frame's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * sizes.touchTarget, paddingVertical: spacing.md, textAlignVertical: 'top' },
  suffix: { maxWidth: '50%' },
}));
