import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import { Card, Notice, ScrollScreen, Text } from '@/components/ui';

export function LegalDocument({ name }: { name: 'terms' | 'privacy' }) {
  const { t } = useTranslation('legal');
  const sections = Object.values(t(`${name}.sections`, { returnObjects: true }));
  const draftNotice = t('draftNotice');
  return (
    <ScrollScreen gap="md" header={<NavigationHeader title={t(`${name}.title`)} />}>
      {draftNotice ? <Notice message={draftNotice} /> : null}
      {sections.map(({ heading, body }, index) => (
        <Card key={heading} gap="sm">
          <Text variant="subheading" role="heading">{`${index + 1}. ${heading}`}</Text>
          <Text color="textSecondary" selectable>
            {body}
          </Text>
        </Card>
      ))}
    </ScrollScreen>
  );
}
