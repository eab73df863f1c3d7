import { useTranslation } from 'react-i18next';

import type { BreedGroupResponse } from '@/network/generated';

/** Returns a function that names a group. The default group has no name until staff save one. */
export function useFormatBreedGroup() {
  const { t } = useTranslation('venue');
  return (group: BreedGroupResponse): string => group.name ?? t('breedGroups.defaultName');
}
