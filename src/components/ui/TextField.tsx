import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ComponentProps, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { getTextStyle, sizes, spacing, textVariants, useTheme } from '@/design';

import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { IsInSheetContext } from './Sheet';
import { Text } from './Text';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/**
 * A sheet's portal delivers a new `value` one render late, which would interrupt IME composition.
 * This input therefore keeps the typed text itself until `value` changes.
 */
function SheetInput({ value, onChangeText, ref, ...props }: InputProps) {
  const [draft, setDraft] = useState({ value, text: value });
  if (draft.value !== value) setDraft({ value, text: value });
  return (
    <BottomSheetTextInput
      {...props}
      ref={ref as ComponentProps<typeof BottomSheetTextInput>['ref']}
      value={draft.text}
      onChangeText={(text) => {
        setDraft({ value, text });
        onChangeText?.(text);
      }}
    />
  );
}

export interface TextFieldProps extends FieldProps, InputProps {
  icon?: IconName;
  /** A unit after the text, such as "kg". */
  suffix?: string;
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, hint, error, flex, icon, suffix, trailing, style, ...input } = props;
  const { i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const Input = use(IsInSheetContext) ? SheetInput : TextInput;
  // A line height misaligns the text of a single-line input on iOS.
  const { lineHeight, ...font } = getTextStyle('input', i18n.language);
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} flex={flex}>
      <Row
        style={[
          fieldStyles.frame,
          styles.frame,
          !trailing && styles.frameEnd,
          isFocused && fieldStyles.focused,
          !!error && fieldStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={textVariants.input.maxScale}
          {...input}
          onFocus={(event) => {
            setIsFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            { ...font, color: colors.text },
            input.multiline && [styles.multiline, { lineHeight }],
            style,
          ]}
        />
        {suffix ? <Text color="textSecondary">{suffix}</Text> : null}
        {trailing}
      </Row>
    </Field>
  );
}

/** `label` is also the placeholder. */
export function SearchField(props: TextFieldProps) {
  const { t } = useTranslation('ui');
  return (
    <TextField
      hideLabel
      icon="search"
      placeholder={props.label}
      returnKeyType="search"
      autoCorrect={false}
      autoCapitalize="none"
      trailing={
        props.value ? (
          <IconButton
            icon="close-circle"
            variant="plain"
            label={t('clearSearch')}
            onPress={() => props.onChangeText?.('')}
          />
        ) : undefined
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: spacing.md },
  frameEnd: { paddingRight: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xxs,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: sizes.control * 2, textAlignVertical: 'top' },
});
