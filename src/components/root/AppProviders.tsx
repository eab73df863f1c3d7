import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { OverlayProvider } from '@/components/ui';
import { queryClient } from '@/query/queryClient';

import { RootErrorBoundary } from './RootErrorBoundary';

export function AppProviders({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <RootErrorBoundary>
            <OverlayProvider>{children}</OverlayProvider>
          </RootErrorBoundary>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
