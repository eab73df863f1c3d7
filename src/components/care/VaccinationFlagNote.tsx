import { useTranslation } from 'react-i18next';

import { InlineNote, Stack } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import type { VaccinationFlag } from '@/network/generated';

/** One line per problem: overdue, lapsing during the stay, or not recorded. */
export function VaccinationFlagNote({ flags }: { flags: readonly VaccinationFlag[] }) {
  const { t } = useTranslation(['care', 'diary']);
  const { formatDate, formatList } = useFormatters();
  if (flags.length === 0) return null;

  const joinNames = (problem: VaccinationFlag['problem']) =>
    formatList(
      flags
        .filter((flag) => flag.problem === problem)
        .map(({ vaccine }) => t(`diary:vaccines.${vaccine}`)),
    );
  const [overdueNames, missingNames] = [joinNames('overdue'), joinNames('missing')];
  const lines = [
    overdueNames && t('flags.overdue', { vaccines: overdueNames }),
    ...flags.map(
      ({ problem, vaccine, dueDate }) =>
        problem === 'lapses' &&
        dueDate &&
        t('flags.lapses', {
          vaccine: t(`diary:vaccines.${vaccine}`),
          date: formatDate(dueDate, 'monthDay'),
        }),
    ),
    missingNames && t('flags.missing', { vaccines: missingNames }),
  ];

  return (
    <Stack gap="xs">
      {lines.map((text) =>
        text ? <InlineNote key={text} icon="alert-circle" color="danger" text={text} /> : null,
      )}
    </Stack>
  );
}
