import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Screen, useBottomInset } from '@/components/ui';

/** A screen that shrinks for the keyboard, so that the newest messages stay above the composer. */
export function ChatScreen({ header, children }: PropsWithChildren<{ header: ReactNode }>) {
  // The keyboard covers the bottom inset that the composer already reserves.
  const keyboardOffset = -useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.screen}
    >
      <Screen header={header}>{children}</Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
