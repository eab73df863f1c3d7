import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/staff/EditorScreen';
import { Card, InlineNote, Row, RowContent, ServiceIcon, Stepper } from '@/components/ui';
import { SERVICES } from '@/domain/services';
import { useUpdateCapacity } from '@/hooks/venue';
import type { CapacityResponse } from '@/network/generated';

const CAPACITY_LIMITS = { min: 1, max: 500 };
const GROOMING_DURATION_LIMITS = { min: 30, max: 480, step: 30 };

export function CapacityForm({ capacity }: { capacity: CapacityResponse }) {
  const { t } = useTranslation(['venue', 'common']);
  const updateCapacity = useUpdateCapacity();
  const form = useForm({ defaultValues: capacity });

  return (
    <EditorScreen title={t('capacity.title')} form={form} onSave={updateCapacity.mutateAsync}>
      {SERVICES.map((service) => (
        <Card key={service} gap="xs" aria-label={t(`common:services.${service}`)}>
          <Row gap="md">
            <RowContent
              title={t(`common:services.${service}`)}
              leading={<ServiceIcon service={service} />}
            />
          </Row>
          <Controller
            control={form.control}
            name={service}
            render={({ field: { value, onChange } }) => (
              <Stepper
                label={t(`capacity.${service}`)}
                value={value}
                onChange={onChange}
                {...CAPACITY_LIMITS}
              />
            )}
          />
          {service === 'grooming' && (
            <Controller
              control={form.control}
              name="groomingDurationMin"
              render={({ field: { value, onChange } }) => (
                <Stepper
                  label={t('capacity.groomingDuration')}
                  value={value}
                  onChange={onChange}
                  formatValue={(minutes) => t('capacity.minutes', { value: minutes })}
                  {...GROOMING_DURATION_LIMITS}
                />
              )}
            />
          )}
        </Card>
      ))}
      <InlineNote icon="information-circle-outline" text={t('capacity.hint')} />
    </EditorScreen>
  );
}
