export const SEARCH_RADIUS_KM = { min: 5, max: 300, default: 50 };

const RADIUS_STEPS_KM = [10, 25, 50, 100, 200];

/** Returns the radius that a nearby search loads after `loadedRadiusKm`, at most `radiusKm`. */
export function getNextRadiusStep(loadedRadiusKm, radiusKm) {
  const stepKm = RADIUS_STEPS_KM.find((candidateKm) => candidateKm > loadedRadiusKm);
  return Math.min(stepKm ?? radiusKm, radiusKm);
}
