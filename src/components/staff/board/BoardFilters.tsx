import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui';
import { BOARD_FILTERS, type BoardFilter } from '@/domain/staffBoard';

interface BoardFiltersProps {
  value: BoardFilter;
  counts: Record<Exclude<BoardFilter, 'all'>, number>;
  onChange: (filter: BoardFilter) => void;
}

export function BoardFilters({ value, counts, onChange }: BoardFiltersProps) {
  const { t } = useTranslation('staff', { keyPrefix: 'board.filters' });
  const filters = BOARD_FILTERS.filter(
    (name) => name !== 'done' || counts.done > 0 || value === name,
  );
  const options = filters.map((name) => ({
    value: name,
    label: name === 'all' ? t(name) : t(name, { value: counts[name] }),
  }));
  return <ChipGroup scrollable options={options} value={value} onChange={onChange} />;
}
