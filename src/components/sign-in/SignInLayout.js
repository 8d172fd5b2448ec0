import { LinearGradient } from 'expo-linear-gradient';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GROUND_GRADIENT, SCENE_FADE_GRADIENT, SKY_GRADIENT } from '../../constants/colors.js';
import { GUTTER, RADIUS, SPACING } from '../../constants/layout.js';
import { useStyles } from '../../hooks/common/useStyles.js';
import { BrandBackdrop } from '../common/BrandBackdrop.js';
import { RoadScene } from '../illustrations/RoadScene.js';

const SCENE_ASPECT_RATIO = 390 / 300;

/** Height of the heading and the card, down to the submit button. */
const MIN_FORM_HEIGHT = 370;

/** Height below the focused field that holds its error and the submit button. */
const KEYBOARD_OFFSET = 130;

/** The landscape above `heading` and a card with `children`. `topAction` floats over the sky. */
export function SignInLayout({ heading, topAction, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sceneHeight = width / SCENE_ASPECT_RATIO;
  // Negative on a short phone, where the sky is cropped to keep the submit button in view.
  const sceneTop = Math.min(insets.top, height - sceneHeight - MIN_FORM_HEIGHT);

  return (
    <BrandBackdrop statusBarStyle="dark" colors={SKY_GRADIENT}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={styles.content}
      >
        <View style={{ marginTop: sceneTop }}>
          <RoadScene width={width} height={sceneHeight} aria-hidden />
        </View>
        <LinearGradient colors={SCENE_FADE_GRADIENT} style={styles.sceneFade} />
        <LinearGradient
          colors={GROUND_GRADIENT}
          style={[styles.ground, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {heading}
          <View style={styles.card}>{children}</View>
        </LinearGradient>
        <View style={[styles.topAction, { top: insets.top + SPACING.sm }]}>{topAction}</View>
      </KeyboardAwareScrollView>
    </BrandBackdrop>
  );
}

const createStyles = (colors) => ({
  content: { flexGrow: 1 },
  sceneFade: { height: SPACING.xl, marginTop: -SPACING.xl },
  // The overlap hides a seam when the scene's height is fractional.
  ground: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.xl,
    marginTop: -1,
    padding: GUTTER,
  },
  card: { gap: 14, padding: 18, borderRadius: RADIUS.sheet, backgroundColor: colors.surface },
  topAction: { position: 'absolute', left: GUTTER },
});
