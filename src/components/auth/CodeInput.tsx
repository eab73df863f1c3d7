import { StyleSheet, TextInput, View } from 'react-native';

import { FieldError, Row, Stack, Text } from '@/components/ui';
import { createThemedStyles, radius, sizes, spacing, useTheme } from '@/design';
import { normalizeTypedCode } from '@/domain/typedInput';
import { SIGN_IN_CODE_LENGTH } from '@/validation/signIn';

interface CodeInputProps {
  label: string;
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
}

/** One invisible input, so that paste and autofill work, over a box for each digit. */
export function CodeInput({ label, value, error, onChangeText }: CodeInputProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const digits = normalizeTypedCode(value);
  return (
    <Stack gap="sm">
      <View>
        <Row aria-hidden>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                !!error && styles.invalid,
                index === digits.length && styles.next,
              ]}
            >
              <Text variant="figureLarge">{digits[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={(text) => {
            if (normalizeTypedCode(text).length <= SIGN_IN_CODE_LENGTH) onChangeText(text);
          }}
          autoFocus
          caretHidden
          selectionColor={colors.transparent}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flex: 1,
    minHeight: sizes.control + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: sizes.selectedBorder,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  next: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent, outlineStyle: 'solid', outlineWidth: 0 },
}));
