import type { IconName } from '@/components/ui';
import { i18n } from '@/i18n';
import type { CareLogForm } from '@/validation/careLog';

export type CareLogField = Exclude<keyof CareLogForm, 'note'>;

export const CARE_LOG_FIELDS = [
  { name: 'mood', icon: 'happy-outline' },
  { name: 'meal', icon: 'restaurant-outline' },
  { name: 'stool', icon: 'leaf-outline' },
  { name: 'nap', icon: 'moon-outline' },
] as const satisfies { name: CareLogField; icon: IconName }[];

type ValueKey = {
  [Field in CareLogField]: `careLogs:${Field}.${CareLogForm[Field]}`;
}[CareLogField];

export function formatCareLogValue(field: CareLogField, value: CareLogForm[CareLogField]): string {
  return i18n.t(`careLogs:${field}.${value}` as ValueKey);
}
