import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, DogAvatar, Row, RowContent, UserAvatar } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import type { CustomerSummary } from '@/network/generated';

export const CustomerListItem = memo(function CustomerListItem({
  customer,
}: {
  customer: CustomerSummary;
}) {
  const { t } = useTranslation('customers');
  const { formatList } = useFormatters();
  const { id, displayName, dogs, phone, hasLogin } = customer;
  const dogNames = formatList(dogs.map(({ name }) => name));
  return (
    <Card padding="md" onPress={() => router.push(`/staff/customers/${id}`)}>
      <Row gap="md">
        <RowContent
          title={displayName}
          subtitle={[dogNames, phone?.displayNumber].filter(Boolean).join(' · ')}
          leading={dogs[0] ? <DogAvatar dog={dogs[0]} /> : <UserAvatar name={displayName} />}
          badge={!hasLogin && <Badge label={t('noLoginShort')} tone="neutral" />}
        />
      </Row>
    </Card>
  );
});
