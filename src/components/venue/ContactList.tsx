import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import {
  Icon,
  IconTile,
  ListCard,
  ListRow,
  Section,
  ServiceIcon,
  showToast,
} from '@/components/ui';
import type { VenueResponse } from '@/network/generated';

import { callPhone, openLink } from './openLink';

export function ContactList({ venue }: { venue: VenueResponse }) {
  const { t } = useTranslation('venue');
  const { contacts, socialHandle, address } = venue;
  const { generalPhone, groomingPhone } = contacts;
  if (!generalPhone && !groomingPhone && !socialHandle && !address) return null;

  async function copyAddress(text: string) {
    await setStringAsync(text);
    showToast(t('addressCopied'));
  }

  return (
    <Section title={t('contacts')}>
      <ListCard>
        {generalPhone && (
          <ListRow
            title={t('generalPhone')}
            subtitle={generalPhone.displayNumber}
            leading={<IconTile icon="storefront" />}
            trailing={<Icon name="call-outline" color="primary" />}
            onPress={() => callPhone(generalPhone)}
          />
        )}
        {groomingPhone && (
          <ListRow
            title={t('groomingPhone')}
            subtitle={groomingPhone.displayNumber}
            leading={<ServiceIcon service="grooming" />}
            trailing={<Icon name="call-outline" color="primary" />}
            onPress={() => callPhone(groomingPhone)}
          />
        )}
        {socialHandle ? (
          <ListRow
            title={t('socialHandle')}
            subtitle={`@${socialHandle}`}
            leading={<IconTile icon="logo-instagram" tone="hotel" />}
            trailing={<Icon name="open-outline" color="primary" />}
            onPress={() =>
              openLink(`https://www.instagram.com/${socialHandle}/`, t('socialHandle'))
            }
          />
        ) : null}
        {address ? (
          <ListRow
            title={t('address')}
            subtitle={address}
            leading={<IconTile icon="location" tone="success" />}
            trailing={<Icon name="copy-outline" color="primary" />}
            onPress={() => copyAddress(address)}
          />
        ) : null}
      </ListCard>
    </Section>
  );
}
