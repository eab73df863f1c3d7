import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow, Section } from '@/components/ui';

const ROLES = [
  { role: 'staff', icon: 'paw', tone: 'primary' },
  { role: 'admin', icon: 'key', tone: 'warning' },
] as const;

export function RoleGuide() {
  const { t } = useTranslation('staff', { keyPrefix: 'team' });
  return (
    <Section title={t('guideTitle')}>
      <ListCard>
        {ROLES.map(({ role, icon, tone }) => (
          <ListRow
            key={role}
            title={t(`roles.${role}`)}
            subtitle={t(`guide.${role}`)}
            leading={<IconTile icon={icon} tone={tone} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}
