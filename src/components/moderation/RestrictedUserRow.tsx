import { Button, Card, Row, RowContent, UserAvatar, type ButtonProps } from '@/components/ui';
import type { Author } from '@/network/generated';

interface RestrictedUserRowProps {
  user: Author;
  /** The button that ends the block or the suspension. */
  action: Pick<ButtonProps, 'label' | 'loading' | 'onPress'>;
}

export function RestrictedUserRow({ user, action }: RestrictedUserRowProps) {
  return (
    <Card padding="md">
      <Row gap="md">
        <RowContent leading={<UserAvatar name={user.displayName} />} title={user.displayName} />
        <Button
          size="small"
          variant="tinted"
          aria-label={`${action.label}, ${user.displayName}`}
          {...action}
        />
      </Row>
    </Card>
  );
}
