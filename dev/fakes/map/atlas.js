import spain from 'es-atlas/es/municipalities.json';
import { feature } from 'topojson-client';
import world from 'world-atlas/countries-50m.json';
import { projectPoint } from './projection.js';

const NEIGHBOR_NAMES = ['Portugal', 'France', 'Andorra', 'Morocco', 'Algeria', 'W. Sahara'];

function createShape({ geometry }) {
  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
  const outlines = rings.map((ring) => ring.map(([lng, lat]) => projectPoint({ lat, lng })));
  const xs = outlines.flat().map(({ x }) => x);
  const ys = outlines.flat().map(({ y }) => y);
  return {
    min: { x: Math.min(...xs), y: Math.min(...ys) },
    max: { x: Math.max(...xs), y: Math.max(...ys) },
    path: outlines
      .map((outline) => `M${outline.map(({ x, y }) => `${x.toFixed(4)} ${y.toFixed(4)}`)}Z`)
      .join(''),
  };
}

const LAYER_LOADERS = {
  municipalities: () => feature(spain, spain.objects.municipalities).features,
  provinces: () => feature(spain, spain.objects.provinces).features,
  neighbors: () =>
    feature(world, world.objects.countries).features.filter(({ properties }) =>
      NEIGHBOR_NAMES.includes(properties.name),
    ),
};

const shapesByLayer = {};

/** Returns one SVG path, in world coordinates, of the shapes of `layer` that touch the bounds. */
export function getVisiblePath(layer, { min, max }) {
  shapesByLayer[layer] ??= LAYER_LOADERS[layer]().map(createShape);
  return shapesByLayer[layer]
    .filter((shape) => shape.min.x < max.x && shape.max.x > min.x)
    .filter((shape) => shape.min.y < max.y && shape.max.y > min.y)
    .map((shape) => shape.path)
    .join('');
}
