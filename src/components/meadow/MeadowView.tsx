import { useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { DEFAULT_APPEARANCE } from '@/components/illustrations';
import { createThemedStyles, playHaptic, radius, sizes, spacing } from '@/design';
import { decayMeters, getDogMood } from '@/domain/meadowCare';
import { getSkyPhase, type SceneLayout } from '@/domain/meadowScene';
import type { MeadowState } from '@/hooks/meadow';
import { useNow } from '@/hooks/useNow';

import { useActivityRun } from './animation/useActivityRun';
import { CarePanel } from './CarePanel';
import { DecoratingPanel } from './DecoratingPanel';
import { DogChoicePanel } from './DogChoicePanel';
import { DogEditorSheet } from './DogEditorSheet';
import { MeadowHeader } from './MeadowHeader';
import { MeadowScene } from './MeadowScene';
import { SceneDog } from './SceneDog';
import { DragPreview, useTrayDrag } from './TrayDrag';
import { useDecorating } from './useDecorating';
import { useDogSelection } from './useDogSelection';

const VISIBLE_TICK_MS = 1000;

export function MeadowView({ meadow }: { meadow: MeadowState }) {
  const { t } = useTranslation('meadow');
  const styles = useStyles();
  const now = useNow(useIsFocused() ? VISIBLE_TICK_MS : undefined);
  const nowMs = now.getTime() + meadow.clockOffsetMs;
  const [layout, setLayout] = useState<SceneLayout>();
  const [run, startActivity] = useActivityRun();
  const selection = useDogSelection(meadow.dogs);
  const decorating = useDecorating(meadow.decorations);
  const trayDrag = useTrayDrag(layout, decorating.move);

  const dog = selection.dog && decayMeters(selection.dog, nowMs, meadow.rules);
  const mood = dog ? getDogMood(dog) : 'content';
  const skyPhase = getSkyPhase(new Date(nowMs));
  const idleSpeech = mood === 'content' ? skyPhase : mood;
  const petDog = useCallback(() => {
    playHaptic('selection');
    startActivity('pet');
  }, [startActivity]);

  function renderPanel() {
    if (decorating.isActive) {
      return <DecoratingPanel meadow={meadow} decorating={decorating} trayDrag={trayDrag} />;
    }
    if (!dog) return <DogChoicePanel onChooseVirtualDog={selection.openCreator} />;
    return <CarePanel meadow={meadow} dog={dog} nowMs={nowMs} run={run} onCare={startActivity} />;
  }

  return (
    <View style={styles.screen}>
      <MeadowScene layout={layout} onLayout={setLayout} phase={skyPhase} decorating={decorating}>
        {layout && (
          <SceneDog
            layout={layout}
            name={dog?.name ?? t('puppy')}
            appearance={dog?.appearance ?? DEFAULT_APPEARANCE}
            mood={mood}
            run={run}
            speech={t(`speech.${run?.name ?? (dog ? idleSpeech : 'welcome')}`)}
            isFaded={decorating.selected !== undefined}
            onPet={petDog}
          />
        )}
      </MeadowScene>
      <MeadowHeader meadow={meadow} selection={selection} decorating={decorating} />
      <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent} bounces={false}>
        {renderPanel()}
      </ScrollView>
      <DragPreview trayDrag={trayDrag} />
      {selection.editor && (
        <DogEditorSheet
          meadow={meadow}
          dog={selection.editor.dog}
          onClose={selection.closeEditor}
          onSaved={(dogId) => {
            selection.closeEditor();
            selection.select(dogId);
            petDog();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  panel: {
    flexGrow: 0,
    maxHeight: '50%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  panelContent: {
    minHeight: 2 * sizes.tile + spacing.md,
    justifyContent: 'center',
    padding: sizes.gutter,
  },
}));
