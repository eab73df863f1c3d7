import { useTranslation } from 'react-i18next';

import { Card, DogAvatar, Icon, IconButton, Row, RowContent, Touchable } from '@/components/ui';
import { sizes } from '@/design';
import type { CareLogRosterEntry } from '@/network/generated';

import { CARE_LOG_FIELDS, formatCareLogValue } from './careLogFields';

interface RosterRowProps {
  entry: CareLogRosterEntry;
  isSelected: boolean;
  onToggle: () => void;
  onOpen: () => void;
}

/** A dog with a log opens it. A dog without one can also be selected for a shared log. */
export function RosterRow({ entry, isSelected, onToggle, onOpen }: RosterRowProps) {
  const { dog, service, careLog } = entry;
  const { t } = useTranslation(['careLogs', 'common']);
  const avatar = <DogAvatar dog={dog} />;

  if (careLog) {
    const values = CARE_LOG_FIELDS.map(({ name }) => formatCareLogValue(name, careLog[name]));
    return (
      <Card padding="md" aria-label={t('roster.edit', { name: dog.name })} onPress={onOpen}>
        <Row gap="md">
          <RowContent
            leading={avatar}
            title={dog.name}
            subtitle={values.join(' · ')}
            trailing={<Icon name="checkmark-done" size={sizes.iconLarge} color="success" />}
          />
        </Row>
      </Card>
    );
  }
  return (
    <Card padding="md">
      <Row>
        <Touchable
          role="checkbox"
          aria-label={dog.name}
          aria-checked={isSelected}
          onPress={onToggle}
          style={{ flex: 1 }}
        >
          <Row gap="md">
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={sizes.iconLarge}
              color={isSelected ? 'primary' : 'textSecondary'}
            />
            <RowContent
              leading={avatar}
              title={dog.name}
              subtitle={`${t(`common:services.${service}`)} · ${t('roster.missing')}`}
            />
          </Row>
        </Touchable>
        <IconButton
          icon="create-outline"
          variant="tinted"
          label={t('roster.write', { name: dog.name })}
          onPress={onOpen}
        />
      </Row>
    </Card>
  );
}
