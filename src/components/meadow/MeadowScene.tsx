import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { MeadowBackdrop, type SkyPhase } from '@/components/illustrations';
import { radius } from '@/design';
import { calculateSceneLayout, type SceneLayout } from '@/domain/meadowScene';

import { SceneDecoration } from './SceneDecoration';
import type { Decorating } from './useDecorating';

interface MeadowSceneProps extends PropsWithChildren {
  layout: SceneLayout | undefined;
  onLayout: (layout: SceneLayout) => void;
  phase: SkyPhase;
  decorating: Decorating;
}

/** The backdrop and the placed decorations. `children` share the decorations' depth order. */
export function MeadowScene({ layout, onLayout, phase, decorating, children }: MeadowSceneProps) {
  const isFocused = useIsFocused();
  return (
    <View
      testID="meadow-scene"
      style={styles.scene}
      onLayout={({ nativeEvent: { layout: size } }) => {
        if (size.height > 0) onLayout(calculateSceneLayout(size.width, size.height));
      }}
    >
      {isFocused && <StatusBar style={phase === 'night' ? 'light' : 'dark'} />}
      {layout && (
        <>
          <MeadowBackdrop
            width={layout.width}
            // The grass continues behind the panel's round corners.
            height={layout.height + radius.sheet}
            horizonY={layout.horizonY}
            phase={phase}
          />
          {decorating.ownedDecorations.map(
            (decoration) =>
              decoration.position && (
                <SceneDecoration
                  key={decoration.id}
                  layout={layout}
                  decoration={decoration}
                  position={decoration.position}
                  isSelected={decoration.id === decorating.selected?.id}
                  onSelect={decorating.select}
                  onMove={decorating.move}
                />
              ),
          )}
        </>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1, zIndex: 0 } });
