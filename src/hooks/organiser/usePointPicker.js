import { findNearestLocality, getLocalityById } from '@rafaga/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../store/dialogStore.js';
import { getRegionForRadius } from '../../utils/mapRegion.js';
import { useDiscardGuard } from '../common/useDiscardGuard.js';
import { useMyProfile } from '../common/useMyProfile.js';
import { useScreenResponse } from '../common/useScreenRequest.js';

const MALAGA = { lat: 36.7213, lng: -4.4214 };
const VIEW_RADIUS_KM = { street: 1, town: 5, route: 30 };

/** A map reports its centre rounded to pixels, so a smaller shift is not a move. */
const MOVE_THRESHOLD_FRACTION = 0.005;

function getInitialRegion({ point, center, route = [] }, profile) {
  if (point) return getRegionForRadius(point, VIEW_RADIUS_KM.street);
  if (route.length > 0) return getRegionForRadius(route.at(-1), VIEW_RADIUS_KM.route);
  const homeLocality = profile && getLocalityById(profile.homeLocalityId);
  return getRegionForRadius(center ?? homeLocality ?? MALAGA, VIEW_RADIUS_KM.town);
}

function hasMovedFrom(origin, region) {
  return (
    Math.abs(region.lat - origin.lat) > region.latDelta * MOVE_THRESHOLD_FRACTION ||
    Math.abs(region.lng - origin.lng) > region.lngDelta * MOVE_THRESHOLD_FRACTION
  );
}

/** Tracks the pin, which stays at the centre of the map, and responds with its point on confirm. */
export function usePointPicker(params) {
  const { t } = useTranslation('organiser');
  const profile = useMyProfile();
  const respond = useScreenResponse();
  const mapRef = useRef(null);
  const [initialRegion] = useState(() => getInitialRegion(params, profile));
  const [region, setRegion] = useState(initialRegion);
  const hasMoved = hasMovedFrom(initialRegion, region);
  const { lat, lng } = hasMoved ? region : initialRegion;
  const pinPoint = { lat, lng };
  const locality = findNearestLocality(pinPoint);

  const allowExit = useDiscardGuard(hasMoved, {
    title: t('picker.discardTitle'),
    message: t('picker.discardMessage'),
    cancelLabel: t('picker.keepChoosing'),
  });

  function moveToRegion(newRegion) {
    setRegion(newRegion);
    mapRef.current?.moveToRegion(newRegion);
  }

  function confirmReplacement() {
    return requestConfirmation({
      title: t('picker.replaceTitle'),
      message: t('picker.replaceMessage', { name: locality.name }),
      confirmLabel: t('picker.replace'),
    });
  }

  async function confirmPoint() {
    const isReplacement = Boolean(params.point) && hasMoved;
    if (isReplacement && !(await confirmReplacement())) {
      moveToRegion(initialRegion);
      return;
    }
    allowExit();
    respond(pinPoint);
  }

  return {
    mapProps: {
      ref: mapRef,
      initialRegion,
      onRegionChange: setRegion,
      onPress: (point) => moveToRegion({ ...region, ...point }),
    },
    pinPoint,
    locality,
    confirmPoint,
    moveToLocality: (point) => moveToRegion(getRegionForRadius(point, VIEW_RADIUS_KM.town)),
    moveToPosition: (point) => moveToRegion(getRegionForRadius(point, VIEW_RADIUS_KM.street)),
  };
}
