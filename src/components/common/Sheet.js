import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS, SPACING } from '../../constants/layout.js';
import { useAndroidBack } from '../../hooks/common/useAndroidBack.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

function Backdrop({ style, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <BottomSheetBackdrop
      {...props}
      style={[style, styles.backdrop]}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

/** The library's background and handle announce themselves in English, as sliders. */
function Background({ style }) {
  return <View style={[style, { pointerEvents: 'none' }]} />;
}

/** VoiceOver ignores only the siblings of a modal view, and this one is a sibling of the screens. */
function ModalContainer({ children }) {
  const styles = useStyles(createStyles);
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

/**
 * A bottom sheet as tall as its content. `children` render outside the calling screen, so they
 * cannot call `useRoute`. `onClose` is called when the rider dismisses it or its screen is covered.
 */
export function Sheet({ isOpen, onClose, title, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const modalRef = useRef(null);
  // `dismiss()` on a modal that is not presented leaves it unable to present again.
  const isPresentedRef = useRef(false);

  useAndroidBack(isOpen, onClose);

  // A sheet is drawn above the navigator, so it would cover a ride opened by a link or notification.
  useEffect(
    () => (isOpen ? navigation.addListener('blur', () => onClose()) : undefined),
    [navigation, isOpen, onClose],
  );

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current.present();
    else modalRef.current.dismiss();
  }, [isOpen]);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + SPACING.xl}
      keyboardBlurBehavior="restore"
      enableContentPanningGesture={false}
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      backgroundStyle={styles.background}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + SPACING.lg },
            !isOpen && styles.closing,
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="section" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton
              isPlain
              icon={X}
              color="textSecondary"
              label={t('actions.close')}
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Handle() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const createStyles = (colors) => ({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: { alignItems: 'center', paddingVertical: 10 },
  handleBar: { width: 40, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER },
  // The content stays on screen during the exit animation, where a second tap would repeat an action.
  closing: { pointerEvents: 'none' },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  title: { flex: 1 },
});
