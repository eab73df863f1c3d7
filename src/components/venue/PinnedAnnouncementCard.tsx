import { router } from 'expo-router';

import { Card, Icon, IconTile, Row, RowContent } from '@/components/ui';
import { sizes } from '@/design';
import type { AnnouncementResponse } from '@/network/generated';

export function PinnedAnnouncementCard({ announcement }: { announcement: AnnouncementResponse }) {
  return (
    <Card padding="md" onPress={() => router.push('/announcements')}>
      <Row gap="md">
        <RowContent
          title={announcement.title}
          subtitle={announcement.body}
          subtitleLineCount={1}
          leading={<IconTile icon="megaphone" tone="warning" />}
          trailing={<Icon name="chevron-forward" size={sizes.iconSmall} color="textSecondary" />}
        />
      </Row>
    </Card>
  );
}
