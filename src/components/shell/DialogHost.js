import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { MOTION_MS, RADIUS, SPACING } from '../../constants/layout.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { closeDialog, useDialogStore } from '../../store/dialogStore.js';
import { Button } from '../common/Button.js';
import { Text } from '../common/Text.js';
import { TextButton } from '../common/TextButton.js';

const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: MOTION_MS };

function Scrim({ children }) {
  const styles = useStyles(createStyles);
  return (
    <Animated.View style={[styles.scrim, FADE_IN]}>
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        {children}
      </ScrollView>
    </Animated.View>
  );
}

/** Renders the dialog that `requestConfirmation` opens. */
export function DialogHost() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dialog = useDialogStore((state) => state.dialog);

  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);

  if (!dialog) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS does not present a modal during the exit animation of another, as after a failed retry.
      animationType="none"
      aria-label={dialog.title}
      onRequestClose={() => closeDialog(false)}
    >
      <Scrim>
        <View role="alertdialog" aria-label={dialog.title} style={styles.dialog}>
          <Text role="heading" variant="heading" align="center">
            {dialog.title}
          </Text>
          {dialog.message ? (
            <Text color="textSecondary" align="center">
              {dialog.message}
            </Text>
          ) : null}
          <Button
            label={dialog.confirmLabel}
            variant={dialog.isDestructive ? 'danger' : 'primary'}
            onPress={() => closeDialog(true)}
            style={styles.confirm}
          />
          <TextButton
            label={dialog.cancelLabel ?? t('actions.cancel')}
            onPress={() => closeDialog(false)}
          />
        </View>
      </Scrim>
    </Modal>
  );
}

const createStyles = (colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: SPACING.sm,
    padding: SPACING.xl,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  confirm: { marginTop: SPACING.md },
});
