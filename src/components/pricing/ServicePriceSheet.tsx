import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorSheet } from '@/components/staff/EditorSheet';
import { FormChoiceField, FormTextField, Row } from '@/components/ui';
import { useUpdatePriceRules } from '@/hooks/pricing';
import { useFormatters } from '@/i18n/useFormatters';
import type { PriceList, Service } from '@/network/generated';
import { servicePricesSchema } from '@/validation/pricing';

import { useFormatBreedGroup } from './useFormatBreedGroup';

interface ServicePriceSheetProps {
  service: Service;
  priceList: PriceList;
  onClose: () => void;
}

export function ServicePriceSheet({ service, priceList, onClose }: ServicePriceSheetProps) {
  const { t } = useTranslation(['venue', 'common']);
  const { formatNumber } = useFormatters();
  const formatBreedGroup = useFormatBreedGroup();
  const updatePriceRules = useUpdatePriceRules();
  const rules = priceList.rules.filter((rule) => rule.service === service);
  const form = useForm({
    resolver: zodResolver(servicePricesSchema),
    defaultValues: {
      breedGroupId: rules.find((rule) => rule.breedGroupId)?.breedGroupId ?? '',
      rules: rules.map((rule) => ({
        service,
        sizeClass: rule.sizeClass,
        baseKrw: formatNumber(rule.baseKrw),
        breedSurchargeKrw: rule.breedSurchargeKrw ? formatNumber(rule.breedSurchargeKrw) : '',
      })),
    },
  });
  const { control } = form;
  const hasSurcharge = Boolean(useWatch({ control, name: 'breedGroupId' }));
  const amountProps = {
    control,
    flex: true,
    keyboardType: 'number-pad',
    suffix: t('prices.currency'),
  } as const;

  return (
    <EditorSheet
      title={t('prices.editService', { service: t(`common:services.${service}`) })}
      form={form}
      onSave={updatePriceRules.mutateAsync}
      onClose={onClose}
    >
      {rules.map(({ sizeClass }, index) => (
        <Row key={sizeClass} align="flex-start">
          <FormTextField
            {...amountProps}
            name={`rules.${index}.baseKrw`}
            label={t('prices.baseLabel', { size: sizeClass })}
          />
          {hasSurcharge && (
            <FormTextField
              {...amountProps}
              name={`rules.${index}.breedSurchargeKrw`}
              label={t('prices.surchargeLabel', { size: sizeClass })}
            />
          )}
        </Row>
      ))}
      <FormChoiceField
        control={control}
        name="breedGroupId"
        label={t('prices.breedSurcharge')}
        options={[
          { value: '', label: t('prices.noGroup') },
          ...priceList.breedGroups.map((group) => ({
            value: group.id,
            label: formatBreedGroup(group),
          })),
        ]}
      />
    </EditorSheet>
  );
}
