import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAndroidBack } from '@/components/ui';
import { playHaptic } from '@/design';
import { findFreePosition } from '@/domain/meadowScene';
import { submitMeadowWrite } from '@/hooks/meadow';
import type { DecorationPosition, MeadowDecoration } from '@/network/generated';

import { isDrawnDecoration } from './drawnDecorations';

/** The decorating mode: which decoration is selected, and the writes that arrange them. */
export function useDecorating(allDecorations: MeadowDecoration[]) {
  const [mode, setMode] = useState<{ selectedId?: string } | null>(null);
  const decorations = allDecorations.filter(isDrawnDecoration);
  const ownedDecorations = decorations.filter(({ isOwned }) => isOwned);
  const selected = ownedDecorations.find(({ id, position }) => position && id === mode?.selectedId);

  const start = () => setMode({});
  const finish = () => setMode(null);
  const select = useCallback((selectedId: string) => setMode({ selectedId }), []);
  const move = useCallback((decorationId: string, position: DecorationPosition | null) => {
    playHaptic('selection');
    void submitMeadowWrite({ kind: 'place', decorationId, position });
  }, []);
  useAndroidBack(selected ? start : finish, useIsFocused() && mode !== null);

  /** Selects a decoration, after buying it or taking it out of storage if that is needed. */
  async function bringIntoScene({ id, isOwned, position }: MeadowDecoration): Promise<void> {
    if (!position) {
      const freePosition = findFreePosition(
        ownedDecorations.flatMap((item) => item.position ?? []),
      );
      const kind = isOwned ? 'place' : 'purchase';
      if (!(await submitMeadowWrite({ kind, decorationId: id, position: freePosition }))) return;
      playHaptic(isOwned ? 'selection' : 'success');
    }
    select(id);
  }

  return {
    isActive: mode !== null,
    decorations,
    ownedDecorations,
    selected,
    start,
    finish,
    select,
    move,
    bringIntoScene,
  };
}

export type Decorating = ReturnType<typeof useDecorating>;
