import { StyleSheet, View } from 'react-native';
import { AVATAR_COLORS } from '../../constants/colors.js';
import { Text } from './Text.js';

const NAME_PARTICLES = ['de', 'del', 'la', 'las', 'los', 'y'];

function getInitials(name) {
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? ['?'];
  return words
    .filter((word, index) => index === 0 || !NAME_PARTICLES.includes(word))
    .slice(0, 2)
    .map(([initial]) => initial.toUpperCase())
    .join('');
}

function getAvatarColors(name) {
  const codeSum = Array.from(name).reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_COLORS[codeSum % AVATAR_COLORS.length];
}

export function Avatar({ name, size = 44 }) {
  const { background, text } = getAvatarColors(name);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: background },
      ]}
    >
      <Text
        variant="bodyStrong"
        allowFontScaling={false}
        style={{ color: text, fontSize: Math.max(12, size * 0.36), lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
