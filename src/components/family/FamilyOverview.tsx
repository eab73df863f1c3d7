import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import {
  Card,
  DogAvatar,
  isUnavailableError,
  ListCard,
  QueryView,
  Row,
  RowContent,
  ScrollScreen,
  Section,
} from '@/components/ui';
import { sizes } from '@/design';
import { useDogFamily } from '@/hooks/family';

import { InviteButton } from './InviteButton';
import { MemberRow } from './MemberRow';
import { OpenInvite } from './OpenInvite';

export function FamilyOverview({ dogId }: { dogId: string }) {
  const { t } = useTranslation('family');
  const query = useDogFamily(dogId);
  const canInvite = query.data?.role === 'owner' && !isUnavailableError(query.error);
  return (
    <ScrollScreen
      header={<NavigationHeader title={t('title')} />}
      footer={canInvite && <InviteButton dogId={dogId} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(family) => (
          <>
            <Card>
              <Row gap="md">
                <RowContent
                  leading={<DogAvatar dog={family.dog} size={sizes.control} />}
                  title={t('heading', { name: family.dog.name })}
                  subtitle={t('explanation')}
                />
              </Row>
            </Card>
            {family.invites.map((invite) => (
              <OpenInvite key={invite.id} invite={invite} />
            ))}
            <Section title={t('members.title')}>
              <ListCard>
                {family.members.map((member) => (
                  <MemberRow key={member.userId} family={family} member={member} />
                ))}
              </ListCard>
            </Section>
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
