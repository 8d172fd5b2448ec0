import { useRef } from 'react';
import { convertPixelToWorld, panCamera, unprojectPoint, zoomCamera } from './projection.js';

const TAP_TOLERANCE_PIXELS = 4;
const WHEEL_PIXELS_PER_DOUBLING = 300;

function getEventPixel(event) {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

/** Returns the DOM handlers that tap, pan and zoom the map. */
export function useMapGestures({ camera, viewport, onCameraChange, onPress }) {
  const dragRef = useRef(null);

  const zoomAtEvent = (event, factor) =>
    onCameraChange(zoomCamera(camera, viewport, getEventPixel(event), factor));

  return {
    onPointerDown(event) {
      event.currentTarget.setPointerCapture(event.pointerId);
      dragRef.current = { camera, pixel: getEventPixel(event), hasMoved: false };
    },
    onPointerMove(event) {
      const drag = dragRef.current;
      if (!drag) return;
      const pixel = getEventPixel(event);
      const offset = { x: pixel.x - drag.pixel.x, y: pixel.y - drag.pixel.y };
      drag.hasMoved ||= Math.hypot(offset.x, offset.y) > TAP_TOLERANCE_PIXELS;
      if (drag.hasMoved) onCameraChange(panCamera(drag.camera, offset));
    },
    onPointerUp(event) {
      if (dragRef.current && !dragRef.current.hasMoved) {
        onPress?.(unprojectPoint(convertPixelToWorld(getEventPixel(event), camera, viewport)));
      }
    },
    onLostPointerCapture() {
      dragRef.current = null;
    },
    onWheel: (event) => zoomAtEvent(event, 2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING)),
    onDoubleClick: (event) => zoomAtEvent(event, 2),
  };
}
