import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, durationsMs, spacing } from '@/design';

import { confirmDiscard } from './confirmation';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { SheetBody } from './SheetBody';
import {
  DismissingBackdrop,
  HIDDEN_FROM_SCREEN_READERS,
  SheetBackground,
  SheetHandle,
  StaticBackdrop,
} from './SheetFrame';
import { Text } from './Text';
import { useAndroidBack } from './useAndroidBack';
import { useIsTopSheet } from './useIsTopSheet';
import { useScreenBlur } from './useScreenBlur';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: durationsMs.regular };

export const IsInSheetContext = createContext(false);

export interface SheetProps extends PropsWithChildren {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Stays under the title while the content scrolls, such as a search field. */
  header?: ReactNode;
  /** Buttons that stay at the bottom while the content scrolls. */
  footer?: ReactNode;
  /** Takes the full height instead of fitting the content. */
  fullHeight?: boolean;
  /** Asks before closing. */
  isDirty?: boolean;
  /** Set to false when the content has vertical gestures of its own. */
  isContentDraggable?: boolean;
}

/** Children mount when the sheet opens, in a portal outside the screen's React context. */
export function Sheet({ visible, ...props }: SheetProps) {
  return visible ? <PresentedSheet {...props} /> : null;
}

/** Keeps VoiceOver from reaching the screen under the sheet. */
function ModalContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={useStyles().container}>
      {children}
    </View>
  );
}

function PresentedSheet(props: Omit<SheetProps, 'visible'>) {
  const { onClose, title, header, footer, fullHeight, isDirty, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTopSheet = useIsTopSheet();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    const modal = modalRef.current;
    modal?.present();
    // Unmounting alone starts a close that the hiding keyboard can interrupt, and leaves a sheet
    // that has not begun to open in the portal.
    return () => modal?.dismiss();
  }, []);

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  useAndroidBack(requestClose);
  useScreenBlur(requestClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      // The modal also reports the dismissal that follows an unmount, when the ref is null.
      onDismiss={() => modalRef.current && onClose()}
      {...HIDDEN_FROM_SCREEN_READERS}
      containerComponent={ModalContainer}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      snapPoints={fullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!fullHeight}
      enablePanDownToClose={!isDirty}
      enableContentPanningGesture={props.isContentDraggable}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={isDirty ? StaticBackdrop : DismissingBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <IsInSheetContext value>
        <View
          role="dialog"
          aria-modal={isTopSheet}
          aria-hidden={!isTopSheet}
          aria-label={title}
          style={styles.dialog}
        >
          <SheetBody
            header={
              <>
                <Row>
                  <Text variant="heading" role="heading" flex>
                    {title}
                  </Text>
                  <IconButton
                    icon="close"
                    variant="plain"
                    label={t('actions.close')}
                    onPress={requestClose}
                  />
                </Row>
                {header}
              </>
            }
            footer={footer}
          >
            {children}
          </SheetBody>
        </View>
      </IsInSheetContext>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(() => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  dialog: { flex: 1 },
}));
