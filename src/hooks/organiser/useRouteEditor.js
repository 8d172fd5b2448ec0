import { findNearestLocality, RIDE_BOUNDS } from '@rafaga/domain';
import { getRouteChanges, getRoutePoints } from '../../utils/rideFormValues.js';
import { useScreenRequest } from '../common/useScreenRequest.js';
import { useRideField } from './useRideField.js';

function withDefaultLabel(point) {
  const label = findNearestLocality(point).name.slice(0, RIDE_BOUNDS.label.maxLength);
  return { ...point, label };
}

/** Returns `point` at `coordinates`. It keeps its label while its nearest locality is the same. */
function relocatePoint(point, coordinates) {
  const isSameLocality = findNearestLocality(point).id === findNearestLocality(coordinates).id;
  return isSameLocality ? { ...point, ...coordinates } : withDefaultLabel(coordinates);
}

/** Edits the form's route as one list of `points`, in which index 0 is the start. */
export function useRouteEditor() {
  const openScreen = useScreenRequest();
  const start = useRideField('start');
  const stops = useRideField('stops');
  const points = getRoutePoints({ start: start.value, stops: stops.value });

  function setPoints(newPoints) {
    start.applyChanges((values) => getRouteChanges(values, newPoints));
  }

  function replacePoint(index, newPoint) {
    setPoints(points.map((point, pointIndex) => (pointIndex === index ? newPoint : point)));
  }

  function pickCoordinates(index) {
    const purpose = index === 0 ? 'start' : 'stop';
    return openScreen('PointPicker', { purpose, point: points[index] ?? null, route: points });
  }

  return {
    points,
    error: start.error,

    async addPoint() {
      const coordinates = await pickCoordinates(points.length);
      if (coordinates) setPoints([...points, withDefaultLabel(coordinates)]);
    },

    async repickPoint(index) {
      const coordinates = await pickCoordinates(index);
      if (coordinates) replacePoint(index, relocatePoint(points[index], coordinates));
    },

    renamePoint: (index, label) => replacePoint(index, { ...points[index], label }),

    removePoint: (index) => setPoints(points.filter((_, pointIndex) => pointIndex !== index)),

    swapPoints(index, otherIndex) {
      const newPoints = [...points];
      [newPoints[index], newPoints[otherIndex]] = [points[otherIndex], points[index]];
      setPoints(newPoints);
    },
  };
}
