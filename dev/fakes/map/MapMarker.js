import { Pressable, StyleSheet, View } from 'react-native';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function MapMarker({ marker, pixel, viewport }) {
  const { width, height, anchor = CENTER_ANCHOR, element, label, onPress } = marker;
  const left = pixel.x - width * anchor.x;
  const top = pixel.y - height * anchor.y;
  if (left > viewport.width || left < -width || top > viewport.height || top < -height) return null;

  const style = [styles.marker, { left, top, width, height }];
  if (onPress) {
    return (
      <Pressable role="button" aria-label={label} onPress={() => onPress()} style={style}>
        {element}
      </Pressable>
    );
  }
  return (
    <View
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
      style={[style, styles.passive]}
    >
      {element}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  passive: { pointerEvents: 'none' },
});
