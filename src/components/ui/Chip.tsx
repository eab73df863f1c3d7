import { createThemedStyles, opacity, radius, sizes, spacing, useIsNarrowScreen } from '@/design';

import { Icon, type IconName } from './Icon';
import { Row, ScrollRow } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  disabled?: boolean;
}

interface ChipProps extends Omit<Option<unknown>, 'value'> {
  onPress: () => void;
  /** Leave undefined for a chip that acts as a plain button. */
  selected?: boolean;
  role?: 'radio' | 'checkbox';
  /** `pill` for filters, `box` for time slots. */
  shape?: 'pill' | 'box';
}

export function Chip({
  label,
  icon,
  selected,
  role = 'radio',
  shape = 'pill',
  ...props
}: ChipProps) {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const color = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      aria-label={label}
      {...props}
      style={[
        styles.chip,
        styles[shape],
        isNarrowScreen && shape === 'pill' && styles.narrowPill,
        selected && styles.selected,
        props.disabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={sizes.iconSmall} color={color} />}
      <Text variant={shape === 'box' ? 'bodyStrong' : 'captionStrong'} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  shape?: ChipProps['shape'];
  /** Scrolls horizontally instead of wrapping. */
  scrollable?: boolean;
  'aria-label'?: string;
}

export function ChipGroup<Value extends string | number | boolean>(props: ChipGroupProps<Value>) {
  const chips = (
    <Row role="radiogroup" aria-label={props['aria-label']} wrap={!props.scrollable}>
      {props.options.map(({ value, ...option }) => (
        <Chip
          key={String(value)}
          {...option}
          shape={props.shape}
          selected={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </Row>
  );
  return props.scrollable ? <ScrollRow>{chips}</ScrollRow> : chips;
}

interface MultiChipGroupProps<Value> {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChipGroup<Value extends string | number>({
  options,
  value: values,
  onChange,
}: MultiChipGroupProps<Value>) {
  return (
    <Row wrap>
      {options.map(({ value, ...option }) => (
        <Chip
          key={value}
          {...option}
          role="checkbox"
          selected={values.includes(value)}
          onPress={() =>
            onChange(
              values.includes(value) ? values.filter((item) => item !== value) : [...values, value],
            )
          }
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg - sizes.hairline,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pill: { borderRadius: radius.full },
  narrowPill: { paddingHorizontal: spacing.md - sizes.hairline },
  box: { borderRadius: radius.chip },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabled: { opacity: opacity.disabled },
}));
