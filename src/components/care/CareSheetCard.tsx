import { useTranslation } from 'react-i18next';

import { Icon, ListCard, Row, Stack, Text, IconButton, type IconName } from '@/components/ui';
import { callPhone } from '@/components/venue/openLink';
import { spacing, type ColorName } from '@/design';
import type { CareSheetResponse, PhoneContact } from '@/network/generated';

interface CareSheetRowProps {
  icon: IconName;
  label: string;
  text?: string;
  phone?: PhoneContact | null;
  color?: ColorName;
}

function CareSheetRow({ icon, label, text, phone, color }: CareSheetRowProps) {
  const { t } = useTranslation('care');
  const value = [text, phone?.displayNumber].filter(Boolean).join(' · ');
  return (
    <Row gap="md" style={{ paddingVertical: spacing.md }}>
      <Icon name={icon} color={color ?? 'primary'} />
      <Stack gap="none" flex>
        <Text variant="caption">{label}</Text>
        <Text variant={color ? 'bodyStrong' : 'body'} color={color}>
          {value}
        </Text>
      </Stack>
      {phone ? (
        <IconButton
          icon="call"
          variant="tinted"
          label={t('sheet.call', { label })}
          onPress={() => callPhone(phone)}
        />
      ) : null}
    </Row>
  );
}

export function isCareSheetEmpty(careSheet: CareSheetResponse): boolean {
  return Object.values(careSheet).every((value) => !value);
}

/** The parts of a care sheet that are filled in, allergies first. */
export function CareSheetCard({ careSheet }: { careSheet: CareSheetResponse }) {
  const { t } = useTranslation('care');
  const { allergies, feeding, temperament, contactPhone, vetName, vetPhone } = careSheet;
  const rows: CareSheetRowProps[] = [
    { icon: 'warning', label: t('sheet.allergies'), text: allergies, color: 'danger' },
    { icon: 'restaurant-outline', label: t('sheet.feeding'), text: feeding },
    { icon: 'happy-outline', label: t('sheet.temperament'), text: temperament },
    { icon: 'person-outline', label: t('sheet.contactPhone'), phone: contactPhone },
    { icon: 'medkit-outline', label: t('sheet.vetName'), text: vetName, phone: vetPhone },
  ];
  if (isCareSheetEmpty(careSheet)) return <Text color="textSecondary">{t('sheet.empty')}</Text>;
  return (
    <ListCard>
      {rows
        .filter(({ text, phone }) => text || phone)
        .map((row) => (
          <CareSheetRow key={row.label} {...row} />
        ))}
    </ListCard>
  );
}
