import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, IconButton, Row, Stack, Text, UserAvatar } from '@/components/ui';
import { sizes } from '@/design';
import { useFormatters } from '@/i18n/useFormatters';
import type { CustomerDetail } from '@/network/generated';

import { CustomerContactButtons } from './CustomerContactButtons';
import { CustomerSheet } from './CustomerSheet';

export function CustomerProfileCard({ customer }: { customer: CustomerDetail }) {
  const { t } = useTranslation('customers');
  const { formatDate } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const { displayName, email, phone, hasLogin, createdAt } = customer;
  return (
    <Card>
      <Row gap="md">
        <UserAvatar name={displayName} size={sizes.control} />
        <Stack gap="xxs" flex>
          <Row wrap>
            <Text variant="heading">{displayName}</Text>
            {!hasLogin && <Badge label={t('noLogin')} tone="neutral" />}
          </Row>
          {email ? <Text variant="caption">{email}</Text> : null}
          <Text variant="caption">{t('since', { date: formatDate(createdAt, 'withYear') })}</Text>
        </Stack>
        {!hasLogin && (
          <IconButton
            icon="create-outline"
            variant="plain"
            label={t('edit')}
            onPress={() => setIsEditing(true)}
          />
        )}
      </Row>
      {(phone || hasLogin) && <CustomerContactButtons customer={customer} />}
      {isEditing && <CustomerSheet customer={customer} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
