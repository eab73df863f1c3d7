import { ScrollScreen, UnavailableState } from '@/components/ui';

export function UnavailableScreen({ message }: { message?: string }) {
  return (
    <ScrollScreen>
      <UnavailableState message={message} />
    </ScrollScreen>
  );
}
