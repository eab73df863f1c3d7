import { useTranslation } from 'react-i18next';

import { FriendsPostForm } from '@/components/community/FriendsPostForm';
import { EmptyState } from '@/components/ui';
import { useVisitorDogList } from '@/hooks/posts';

export default function VisitorPostRoute() {
  const { t } = useTranslation('community');
  return (
    <FriendsPostForm
      title={t('form.visitorTitle')}
      dogsQuery={useVisitorDogList()}
      empty={
        <EmptyState
          picture="dog"
          title={t('form.noVisitorsTitle')}
          message={t('form.noVisitors')}
        />
      }
    />
  );
}
