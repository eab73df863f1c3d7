import { useTranslation } from 'react-i18next';

import {
  Card,
  IconButton,
  InlineNote,
  Row,
  RowContent,
  ServiceIcon,
  Stack,
  Text,
} from '@/components/ui';
import { useIsLargeText } from '@/design';
import { SERVICES } from '@/domain/services';
import { useFormatters } from '@/i18n/useFormatters';
import type { PriceList, Service } from '@/network/generated';

import { useFormatBreedGroup } from './useFormatBreedGroup';

interface PriceTableProps {
  priceList: PriceList;
  /** Shows an edit button on each service, and the names of the breed groups. */
  onEdit?: (service: Service) => void;
}

export function PriceTable(props: PriceTableProps) {
  return (
    <Stack>
      {SERVICES.map((service) => (
        <ServicePriceCard key={service} service={service} {...props} />
      ))}
    </Stack>
  );
}

function ServicePriceCard({ service, priceList, onEdit }: PriceTableProps & { service: Service }) {
  const { t } = useTranslation(['venue', 'common']);
  const { formatKrw } = useFormatters();
  const formatBreedGroup = useFormatBreedGroup();
  const isLargeText = useIsLargeText();
  const PriceCells = isLargeText ? Stack : Row;
  const serviceName = t(`common:services.${service}`);
  const rules = priceList.rules.filter((rule) => rule.service === service);
  const surchargeRules = rules.filter((rule) => rule.breedSurchargeKrw > 0);
  const group = priceList.breedGroups.find(({ id }) => id === surchargeRules[0]?.breedGroupId);
  const amounts = new Set(surchargeRules.map((rule) => formatKrw(rule.breedSurchargeKrw)));
  const amount = [...amounts].join(' / ');

  return (
    <Card padding="md">
      <Row gap="md">
        <RowContent
          title={serviceName}
          subtitle={rules[0] && t(`prices.unit.${rules[0].unit}`)}
          leading={<ServiceIcon service={service} />}
        />
        {onEdit && (
          <IconButton
            icon="create-outline"
            variant="tinted"
            label={t('prices.editService', { service: serviceName })}
            onPress={() => onEdit(service)}
          />
        )}
      </Row>
      <PriceCells align="stretch" gap="xs">
        {rules.map((rule) => (
          <Card key={rule.sizeClass} variant="inset" padding="sm" gap="none" flex={!isLargeText}>
            <Text variant={isLargeText ? 'caption' : 'micro'} align="center">
              {t(`prices.size.${rule.sizeClass}`)}
            </Text>
            <Text variant="bodyStrong" align="center" numberOfLines={1} adjustsFontSizeToFit>
              {formatKrw(rule.baseKrw)}
            </Text>
          </Card>
        ))}
      </PriceCells>
      {group && (
        <InlineNote
          icon="add-circle-outline"
          text={
            onEdit
              ? t('prices.surchargeNote', { group: formatBreedGroup(group), amount })
              : t('prices.guardianSurchargeNote', { amount })
          }
        />
      )}
    </Card>
  );
}
