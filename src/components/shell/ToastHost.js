import * as Haptics from 'expo-haptics';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS } from '../../constants/colors.js';
import { GUTTER, MOTION_MS, RADIUS, SIZES, SPACING } from '../../constants/layout.js';
import { useAnnouncement } from '../../hooks/common/useAnnouncement.js';
import { useIsOffline } from '../../hooks/common/useIsOffline.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { dismissToast, useToastStore } from '../../store/toastStore.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { TextButton } from '../common/TextButton.js';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 6000;

const TONE_ICONS = {
  success: { icon: CircleCheck, color: 'onInverseSuccess' },
  info: { icon: Info, color: 'onInverseSurface' },
  error: { icon: CircleAlert, color: 'onInverseError' },
};

function Toast({ toast }) {
  const { id, message, tone, action } = toast;
  const styles = useStyles(createStyles);
  const entryProgress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: entryProgress.get(),
    transform: [{ translateY: (entryProgress.get() - 1) * SPACING.lg }],
  }));

  useAnnouncement(message);

  useEffect(() => {
    entryProgress.set(withTiming(1, { duration: MOTION_MS }));
    if (tone === 'success') Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    if (tone === 'error') Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
    const durationMs = action || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeoutId = setTimeout(() => dismissToast(id), durationMs);
    return () => clearTimeout(timeoutId);
  }, [id, tone, action, entryProgress]);

  function handleAction() {
    dismissToast(id);
    action.onPress();
  }

  return (
    <Animated.View role="status" style={[styles.toast, entryStyle]}>
      <View style={styles.content}>
        <Icon {...TONE_ICONS[tone]} />
        <Text variant="control" color="onInverseSurface" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <TextButton label={action.label} color="accentSoft" onPress={handleAction} />}
    </Animated.View>
  );
}

/** Only a toast's action takes touches, so the header below it stays usable. */
export function ToastHost() {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const top = insets.top + (useIsOffline() ? SIZES.offlineBar : 0) + SPACING.sm;
  const toasts = useToastStore((state) => state.toasts);
  return (
    <View style={[styles.host, { top }]}>
      {toasts.map((toast) => (
        <Toast key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

const createStyles = (colors) => ({
  host: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.feature,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'box-none',
  },
  content: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 14,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
