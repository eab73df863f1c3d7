import { BoneIcon } from '@/components/illustrations';
import { Row, Text } from '@/components/ui';
import { sizes, type ColorName } from '@/design';
import { useFormatters } from '@/i18n/useFormatters';

interface BoneAmountProps {
  amount: number;
  variant?: 'figure' | 'caption' | 'captionStrong';
  color?: ColorName;
}

export function BoneAmount({ amount, variant = 'caption', color }: BoneAmountProps) {
  const { formatNumber } = useFormatters();
  return (
    <Row gap="xs">
      <BoneIcon size={variant === 'figure' ? sizes.icon : sizes.iconSmall} />
      <Text variant={variant} color={color}>
        {formatNumber(amount)}
      </Text>
    </Row>
  );
}
