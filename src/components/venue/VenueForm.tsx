import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/staff/EditorScreen';
import { Card, FormTextField, Section, StackingRow, Text } from '@/components/ui';
import { useUpdateVenue } from '@/hooks/venue';
import type { VenueResponse } from '@/network/generated';
import { toVenueFormValues, venueSchema } from '@/validation/venue';

import { HalfHourField } from './HalfHourField';

const HOURS_NAMES = ['hours', 'playroomHours'] as const;
const DAY_GROUPS = ['weekday', 'weekend'] as const;
const PHONE_NAMES = ['generalPhone', 'groomingPhone'] as const;

export function VenueForm({ venue }: { venue: VenueResponse }) {
  const { t } = useTranslation('venue');
  const updateVenue = useUpdateVenue();
  const form = useForm({
    resolver: zodResolver(venueSchema),
    defaultValues: toVenueFormValues(venue),
  });
  const { control } = form;

  return (
    <EditorScreen title={t('editor.title')} form={form} onSave={updateVenue.mutateAsync}>
      {HOURS_NAMES.map((hoursName) => (
        <Section key={hoursName} title={t(hoursName)}>
          <Card>
            {DAY_GROUPS.map((days) => (
              <StackingRow key={days} align="flex-start" gap="md">
                <HalfHourField
                  control={control}
                  name={`${hoursName}.${days}.opensAt`}
                  label={t('opensAtLabel', { days: t(days) })}
                />
                <HalfHourField
                  control={control}
                  name={`${hoursName}.${days}.closesAt`}
                  label={t('closesAtLabel', { days: t(days) })}
                />
              </StackingRow>
            ))}
          </Card>
        </Section>
      ))}
      <Section title={t('contacts')}>
        <Text variant="caption">{t('editor.contactsHint')}</Text>
        {PHONE_NAMES.map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={`contacts.${name}`}
            label={t(name)}
            icon="call-outline"
            keyboardType="phone-pad"
          />
        ))}
        <FormTextField
          control={control}
          name="socialHandle"
          label={t('socialHandle')}
          icon="logo-instagram"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="address"
          label={t('address')}
          icon="location-outline"
          autoComplete="street-address"
        />
        <FormTextField
          control={control}
          name="businessRegistrationNumber"
          label={t('registrationNumber')}
          hint={t('editor.registrationHint')}
          icon="document-text-outline"
          keyboardType="number-pad"
        />
      </Section>
    </EditorScreen>
  );
}
