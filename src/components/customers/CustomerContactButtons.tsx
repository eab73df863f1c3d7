import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row } from '@/components/ui';
import { callPhone } from '@/components/venue/openLink';
import { useOpenCustomerThread } from '@/hooks/chat';
import type { CustomerSummary } from '@/network/generated';

export function CustomerContactButtons({ customer }: { customer: CustomerSummary }) {
  const { t } = useTranslation('customers');
  const openThread = useOpenCustomerThread();
  const { id, phone, hasLogin } = customer;
  const buttonProps = { variant: 'tinted', size: 'small', style: styles.button } as const;

  function openChat() {
    openThread.mutate(id, { onSuccess: (thread) => router.push(`/staff/chats/${thread.id}`) });
  }

  return (
    <Row wrap>
      {phone && (
        <Button
          {...buttonProps}
          label={phone.displayNumber}
          aria-label={t('call', { number: phone.displayNumber })}
          icon="call"
          onPress={() => callPhone(phone)}
        />
      )}
      {hasLogin && (
        <Button
          {...buttonProps}
          label={t('message')}
          icon="chatbubble"
          loading={openThread.isPending}
          onPress={openChat}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
