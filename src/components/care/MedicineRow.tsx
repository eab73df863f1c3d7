import type { ComponentProps } from 'react';

import { useFormatSchedule } from '@/components/diary/useFormatSchedule';
import { IconTile, ListRow } from '@/components/ui';
import type { StayMedicineResponse } from '@/network/generated';

interface MedicineRowProps extends Pick<ComponentProps<typeof ListRow>, 'onPress' | 'badge'> {
  medicine: StayMedicineResponse;
  isSuggested?: boolean;
}

export function MedicineRow({ medicine, isSuggested, ...row }: MedicineRowProps) {
  const formatSchedule = useFormatSchedule();
  return (
    <ListRow
      {...row}
      title={medicine.label}
      subtitle={[formatSchedule(medicine), medicine.instructions].filter(Boolean).join('\n')}
      leading={<IconTile icon="medical" tone={isSuggested ? 'neutral' : 'success'} />}
    />
  );
}
