import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { SIGN_IN_CODE_LENGTH } from '../../../domain/household';
import { ErrorText, Row, Stack, Text } from '../../primitives';
import { createStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { readTypedCode } from './readTypedCode';

/** iOS sends no touches to a view with an opacity of 0.01 or less, and the paste menu needs them. */
const INPUT_OPACITY = 0.02;

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  error?: string;
}

/** One invisible input over a box for each digit, so that paste, autofill and screen readers see a single field. */
export function CodeInput({ value, onChange, error }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, SIGN_IN_CODE_LENGTH - 1) : null;

  return (
    <Stack gap="sm">
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View key={index} style={[styles.box, index === activeIndex && styles.active, !!error && styles.invalid]}>
              <Text variant="title" tabular>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label="Sign-in code"
          accessibilityHint={error}
          value={value}
          onChangeText={(text) => onChange(readTypedCode(value, text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
          keyboardAppearance={scheme}
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <ErrorText message={error} />
    </Stack>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  box: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget + spacing.md,
    borderRadius: radii.control,
    borderWidth: sizes.outline,
    borderColor: tones.neutral.border,
    backgroundColor: colors.surfaceRaised,
  },
  active: { borderColor: colors.accent, backgroundColor: tones.accent.tint },
  invalid: { borderColor: colors.danger, backgroundColor: tones.danger.tint },
  input: { opacity: INPUT_OPACITY, color: 'transparent' },
}));
