import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import {
  createThemedStyles,
  playHaptic,
  radius,
  shadows,
  sizes,
  spacing,
  type ToastType,
} from '@/design';

import { Button } from './Button';
import { resolveConfirmation, useConfirmationRequest } from './confirmation';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useHasOpenSheet } from './useIsTopSheet';

const TOAST_ICONS = {
  success: { name: 'checkmark-circle', color: 'successFill' },
  error: { name: 'alert-circle', color: 'dangerFill' },
  info: { name: 'information-circle', color: 'accent' },
} as const;

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastView type="success" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastView type="error" message={text1} />,
  info: ({ text1, isVisible }) => isVisible && <ToastView type="info" message={text1} />,
};

function ToastView({ type, message }: { type: ToastType; message?: string }) {
  return (
    <Row role="alert" style={useStyles().toast}>
      <Icon {...TOAST_ICONS[type]} />
      <Text variant="bodyStrong" color="onHero">
        {message}
      </Text>
    </Row>
  );
}

function ConfirmationSheet() {
  const { t } = useTranslation();
  const request = useConfirmationRequest();
  useEffect(() => () => resolveConfirmation(false), []);
  if (!request) return null;

  const cancel = () => resolveConfirmation(false);
  const confirm = () => {
    playHaptic(request.isDestructive ? 'warning' : 'success');
    resolveConfirmation(true);
  };
  return (
    <Sheet key={request.id} visible title={request.title} onClose={cancel}>
      <Text color="textSecondary">{request.message}</Text>
      <Stack gap="sm">
        <Button
          label={request.confirmLabel}
          variant={request.isDestructive ? 'danger' : 'primary'}
          onPress={confirm}
        />
        <Button
          label={request.cancelLabel ?? t('actions.cancel')}
          variant="secondary"
          onPress={cancel}
        />
      </Stack>
    </Sheet>
  );
}

/** Keeps TalkBack from reaching the screen under a sheet. Android has no modal views. */
function ScreenContainer({ children }: PropsWithChildren) {
  return (
    <View
      // A flattened view would be created when a sheet opens, which remounts the native screens.
      collapsable={false}
      importantForAccessibility={useHasOpenSheet() ? 'no-hide-descendants' : 'auto'}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

/** Hosts sheets, the confirmation sheet and toasts above `children`. */
export function OverlayProvider({ children }: PropsWithChildren) {
  const { top } = useSafeAreaInsets();
  return (
    <>
      <BottomSheetModalProvider>
        <ScreenContainer>{children}</ScreenContainer>
        <ConfirmationSheet />
      </BottomSheetModalProvider>
      <Toast config={TOAST_CONFIG} topOffset={top + sizes.control + spacing.md} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    marginHorizontal: sizes.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.hero,
    boxShadow: shadows.floating,
  },
}));
