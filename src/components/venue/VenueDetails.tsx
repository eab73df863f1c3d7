import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PriceTable } from '@/components/pricing/PriceTable';
import { DetailRow, IconTile, ListCard, ListRow, QueryView, Section } from '@/components/ui';
import { usePriceList } from '@/hooks/pricing';
import type { VenueResponse } from '@/network/generated';

import { ContactList } from './ContactList';
import { HoursCard } from './HoursCard';
import { OpenStatusCard } from './OpenStatusCard';
import { SpecialDateRow } from './SpecialDateRow';

const MAX_SPECIAL_DATE_COUNT = 8;

export function VenueDetails({ venue }: { venue: VenueResponse }) {
  const { t } = useTranslation('venue');
  const priceList = usePriceList();
  return (
    <>
      <OpenStatusCard status={venue.openStatus} />
      <HoursCard venue={venue} />
      <ContactList venue={venue} />
      <ListCard>
        <ListRow
          title={t('announcements.title')}
          leading={<IconTile icon="megaphone" />}
          onPress={() => router.push('/announcements')}
        />
      </ListCard>
      {venue.specialDates.length > 0 && (
        <Section title={t('specialDates.title')}>
          <ListCard>
            {venue.specialDates.slice(0, MAX_SPECIAL_DATE_COUNT).map((specialDate) => (
              <SpecialDateRow key={specialDate.date} specialDate={specialDate} />
            ))}
          </ListCard>
        </Section>
      )}
      <Section title={t('prices.title')}>
        <QueryView query={priceList} compact>
          {(data) => <PriceTable priceList={data} />}
        </QueryView>
        {venue.businessRegistrationNumber ? (
          <DetailRow label={t('registrationNumber')} value={venue.businessRegistrationNumber} />
        ) : null}
      </Section>
    </>
  );
}
