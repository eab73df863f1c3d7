import { useTranslation } from 'react-i18next';

import { RowContent, SelectableCard, ServiceIcon, Stack, Text } from '@/components/ui';
import { sizes, useIsLargeText } from '@/design';
import { SERVICES } from '@/domain/services';
import { usePriceList } from '@/hooks/pricing';
import { useFormatters } from '@/i18n/useFormatters';
import type { PriceRuleResponse, Service } from '@/network/generated';

import type { BookableDog } from '../BookingOverviewCard';
import { PRICE_UNITS } from '../useBookingFormatters';

interface ServiceChoicesProps {
  selectedDogs: BookableDog[];
  service: Service | null;
  onChange: (service: Service) => void;
}

/** The base price of one unit for all the dogs; with no dog, the lowest price. */
function UnitPrice({ rules, dogs }: { rules: PriceRuleResponse[]; dogs: BookableDog[] }) {
  const { t } = useTranslation('booking');
  const { formatKrw } = useFormatters();
  const isLargeText = useIsLargeText();
  const [firstRule] = rules;
  if (!firstRule) return null;
  const totalKrw = dogs
    .map((dog) => rules.find((rule) => rule.sizeClass === dog.sizeClass)?.baseKrw ?? 0)
    .reduce((sum, baseKrw) => sum + baseKrw, 0);
  const lowestKrw = Math.min(...rules.map((rule) => rule.baseKrw));
  return (
    <Stack gap="none" align={isLargeText ? 'flex-start' : 'flex-end'}>
      <Text variant="figure">
        {dogs.length > 0
          ? formatKrw(totalKrw)
          : t('startingPrice', { price: formatKrw(lowestKrw) })}
      </Text>
      <Text variant="caption">{t(`perUnit.${PRICE_UNITS[firstRule.service]}`)}</Text>
    </Stack>
  );
}

export function ServiceChoices({ selectedDogs, service, onChange }: ServiceChoicesProps) {
  const { t } = useTranslation(['booking', 'common']);
  const { data: priceList } = usePriceList();
  return (
    <Stack>
      <Text variant="title" role="heading">
        {t('flow.serviceQuestion')}
      </Text>
      <Stack role="radiogroup" aria-label={t('flow.serviceQuestion')}>
        {SERVICES.map((option) => (
          <SelectableCard
            key={option}
            selected={option === service}
            onPress={() => onChange(option)}
          >
            <RowContent
              leading={<ServiceIcon service={option} size={sizes.control} />}
              title={t(`common:services.${option}`)}
              subtitle={t(`serviceDescriptions.${option}`)}
              detail={
                <UnitPrice
                  rules={priceList?.rules.filter((rule) => rule.service === option) ?? []}
                  dogs={selectedDogs}
                />
              }
            />
          </SelectableCard>
        ))}
      </Stack>
      {priceList?.businessRegistrationNumber ? (
        <Text variant="caption" align="center">
          {t('flow.registrationNumber', { number: priceList.businessRegistrationNumber })}
        </Text>
      ) : null}
    </Stack>
  );
}
