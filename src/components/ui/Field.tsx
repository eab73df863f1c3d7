import type { PropsWithChildren } from 'react';

import { createThemedStyles, opacity, radius, sizes, spacing } from '@/design';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { InlineNote } from './Notice';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  /** Leaves `label` to screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  flex?: boolean;
}

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Stack role="alert">
      <InlineNote icon="alert-circle" color="danger" text={message} />
    </Stack>
  );
}

/** Puts a label above any control, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  flex,
  children,
}: PropsWithChildren<FieldProps>) {
  return (
    <Stack gap="sm" flex={flex}>
      {!hideLabel && <Text variant="captionStrong">{label}</Text>}
      {children}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
      <FieldError message={error} />
    </Stack>
  );
}

export interface SelectFieldProps extends FieldProps {
  /** The text of the current choice. */
  value: string | null | undefined;
  onPress: () => void;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  clearAction?: { label: string; onPress: () => void };
}

/** Looks like a text field and opens a picker. */
export function SelectField(props: SelectFieldProps) {
  const { value, onPress, placeholder, icon, disabled, clearAction, ...field } = props;
  const styles = useFieldStyles();
  const canClear = clearAction && Boolean(value);
  return (
    <Field {...field}>
      <Row
        gap="none"
        style={[styles.frame, !!field.error && styles.invalid, disabled && styles.disabled]}
      >
        <Touchable
          aria-label={value ? `${field.label}, ${value}` : field.label}
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.select}
        >
          {icon && <Icon name={icon} color="textSecondary" />}
          <Text variant="input" color={value ? 'text' : 'textSecondary'} flex>
            {value || placeholder}
          </Text>
          {!icon && !canClear && (
            <Icon name="chevron-down" size={sizes.iconSmall} color="textSecondary" />
          )}
        </Touchable>
        {canClear && <IconButton icon="close-circle" variant="plain" {...clearAction} />}
      </Row>
    </Field>
  );
}

export const useFieldStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: sizes.control,
    borderRadius: radius.control,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  disabled: { opacity: opacity.disabled },
  select: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
    padding: spacing.md,
  },
}));
