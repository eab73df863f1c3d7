import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar, Row, Stack, Text } from '@/components/ui';
import { playHaptic } from '@/design';
import { findCareRefusal, getRemainingCooldownMs } from '@/domain/meadowCare';
import { getServerTime, submitMeadowWrite, type MeadowState } from '@/hooks/meadow';
import type { CareAction, CareActionRule, MeadowDog } from '@/network/generated';

import type { ActivityRun } from './animation/useDogAnimation';
import { CareButton } from './CareButton';
import { EarnBonesSheet } from './EarnBonesSheet';

const METERS = [
  { name: 'hunger', tone: 'warning' },
  { name: 'joy', tone: 'danger' },
] as const;

interface CarePanelProps {
  meadow: MeadowState;
  /** With its meters decayed to `nowMs`. */
  dog: MeadowDog;
  nowMs: number;
  run: ActivityRun | null;
  onCare: (action: CareAction) => void;
}

export function CarePanel({ meadow, dog, nowMs, run, onCare }: CarePanelProps) {
  const { t } = useTranslation('meadow');
  const [missingBoneCount, setMissingBoneCount] = useState(0);
  const { boneBalance, rules } = meadow;

  function performCare({ action, costBones }: CareActionRule): void {
    if (boneBalance < costBones) return setMissingBoneCount(costBones - boneBalance);
    playHaptic('impact');
    onCare(action);
    const performedAt = getServerTime(meadow);
    void submitMeadowWrite({ kind: 'care', id: randomUUID(), dogId: dog.id, action, performedAt });
  }

  return (
    <Stack gap="lg">
      <Row gap="lg">
        {METERS.map(({ name, tone }) => (
          <Stack key={name} gap="xs" flex>
            <Row aria-hidden>
              <Text variant="captionStrong" flex>
                {t(`meters.${name}`)}
              </Text>
              <Text variant="caption">{dog[name]}</Text>
            </Row>
            <ProgressBar
              label={t(`meters.${name}`)}
              value={dog[name]}
              max={rules.meterMax}
              tone={tone}
            />
          </Stack>
        ))}
      </Row>
      <Row align="stretch" wrap>
        {rules.careActions.map((rule) => (
          <CareButton
            key={rule.action}
            rule={rule}
            refusal={findCareRefusal(dog, rule, { nowMs, boneBalance, rules })}
            remainingCooldownMs={getRemainingCooldownMs(dog, rule, nowMs)}
            isRunning={run?.name === rule.action}
            onPress={() => performCare(rule)}
          />
        ))}
      </Row>
      {missingBoneCount > 0 && (
        <EarnBonesSheet
          missingBoneCount={missingBoneCount}
          rules={rules}
          onClose={() => setMissingBoneCount(0)}
        />
      )}
    </Stack>
  );
}
