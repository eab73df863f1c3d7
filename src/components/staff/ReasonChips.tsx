import { Chip, Row } from '@/components/ui';

interface ReasonChipsProps {
  reasons: string[];
  onSelect: (reason: string) => void;
}

/** Common reasons, each of which fills the reason field in one tap. */
export function ReasonChips({ reasons, onSelect }: ReasonChipsProps) {
  return (
    <Row wrap>
      {reasons.map((reason) => (
        <Chip key={reason} label={reason} onPress={() => onSelect(reason)} />
      ))}
    </Row>
  );
}
