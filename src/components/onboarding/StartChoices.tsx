import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, Icon, IconTile, Row, RowContent, Stack } from '@/components/ui';
import { sizes } from '@/design';

const CHOICES = [
  { name: 'addDog', icon: 'paw', tone: 'warning', href: '/dogs/new', method: 'replace' },
  { name: 'virtualDog', icon: 'leaf', tone: 'success', href: '/meadow', method: 'dismissTo' },
  { name: 'invite', icon: 'people', tone: 'hotel', href: '/join', method: 'replace' },
] as const;

export function StartChoices() {
  const { t } = useTranslation('auth');
  const router = useRouter();
  return (
    <Stack>
      {CHOICES.map(({ name, icon, tone, href, method }) => (
        <Card key={name} aria-label={t(`welcome.${name}`)} onPress={() => router[method](href)}>
          <Row gap="md">
            <RowContent
              leading={<IconTile icon={icon} tone={tone} size={sizes.control} />}
              title={t(`welcome.${name}`)}
              subtitle={t(`welcome.${name}Hint`)}
              trailing={
                <Icon name="chevron-forward" size={sizes.iconSmall} color="textSecondary" />
              }
            />
          </Row>
        </Card>
      ))}
    </Stack>
  );
}
