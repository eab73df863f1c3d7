import { sizes } from '@/design';

import { ListCard } from './Card';
import type { Option } from './Chip';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { ListRow, RowContent } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { Touchable } from './Touchable';

type BaseSheetProps = Pick<SheetProps, 'visible' | 'onClose' | 'title' | 'footer'>;

export interface SheetOption<Value> extends Option<Value> {
  description?: string;
  leading?: React.ReactNode;
}

interface OptionSheetProps<Value> extends BaseSheetProps {
  options: readonly SheetOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** Picks one value and closes. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheet
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheet}>
      <ListCard>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            disabled={option.disabled}
            onPress={() => {
              sheet.onClose();
              onChange(option.value);
            }}
          >
            <Row gap="md" style={{ minHeight: sizes.control + 8 }}>
              <RowContent
                title={option.label}
                titleColor={option.disabled ? 'textDisabled' : 'text'}
                subtitle={option.description}
                leading={option.leading ?? (option.icon && <Icon name={option.icon} />)}
                trailing={
                  option.value === value && <Icon name="checkmark-circle" color="primary" />
                }
              />
            </Row>
          </Touchable>
        ))}
      </ListCard>
    </Sheet>
  );
}

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  isDestructive?: boolean;
}

/** Closes, then runs the pressed action. */
export function ActionSheet({ actions, ...sheet }: BaseSheetProps & { actions: SheetAction[] }) {
  return (
    <Sheet {...sheet}>
      <ListCard>
        {actions.map(({ label, icon, onPress, isDestructive }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'danger' : 'text'}
            leading={<Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />}
            trailing={null}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
