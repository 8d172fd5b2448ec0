const createColorRule = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

const createHiddenRule = (featureType, elementType) => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }],
});

/** Returns Google Maps style rules for a palette of MAP_COLORS. Later rules override earlier ones. */
export function createGoogleMapStyle(colors) {
  return [
    createColorRule('all', 'geometry', colors.land),
    createColorRule('all', 'labels.text.fill', colors.label),
    createColorRule('all', 'labels.text.stroke', colors.land),
    createColorRule('administrative', 'geometry.stroke', colors.boundary),
    createColorRule('poi.park', 'geometry', colors.park),
    createColorRule('road', 'geometry', colors.road),
    createColorRule('road.highway', 'geometry', colors.highway),
    createColorRule('water', 'geometry', colors.water),
    createHiddenRule('transit', 'all'),
  ];
}
