import { dequal } from 'dequal';
import { type DOMAttributes, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useMapGestures } from './useMapGestures';
import { CAMERA_ANIMATION_MS, type MapCamera, type MapViewProps } from '../../src/services/mapView';
import { constrainCenter, getWrappedDelta, MIN_ZOOM } from '../../src/utils/mapViewport';
import { getWorldSize, projectCoordinates, unprojectPoint } from '../../src/utils/mercator';

const MAX_ZOOM = 16;

function interpolateCamera(start: MapCamera, end: MapCamera, fraction: number): MapCamera {
  const from = projectCoordinates(start);
  const to = projectCoordinates(end);
  const center = {
    x: from.x + getWrappedDelta(from.x, to.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
  return { ...unprojectPoint(center), zoom: start.zoom + (end.zoom - start.zoom) * fraction };
}

/** Returns the camera of the current frame, which follows gestures and animates to `targetCamera`. */
export function useViewCamera(
  targetCamera: MapCamera,
  viewHeight: number,
  onCameraChange: MapViewProps['onCameraChange'],
): { camera: MapCamera; gestureHandlers: DOMAttributes<HTMLElement> } {
  const isMotionReduced = useReducedMotion();
  const [camera, setCamera] = useState(targetCamera);
  // Several pointer events can arrive between two renders, and each continues from the previous one.
  const cameraRef = useRef(camera);
  const frameRequestRef = useRef(0);

  function showCamera(nextCamera: MapCamera): void {
    cameraRef.current = nextCamera;
    setCamera(nextCamera);
  }

  const finishAnimation = useEffectEvent(() => {
    showCamera(targetCamera);
    onCameraChange?.(targetCamera);
  });

  useEffect(() => {
    const startCamera = cameraRef.current;
    if (dequal(startCamera, targetCamera)) return undefined;
    const startTimeMs = performance.now();
    function drawFrame(): void {
      const progress = (performance.now() - startTimeMs) / CAMERA_ANIMATION_MS;
      if (progress >= 1 || isMotionReduced) return finishAnimation();
      showCamera(interpolateCamera(startCamera, targetCamera, Easing.out(Easing.cubic)(progress)));
      frameRequestRef.current = requestAnimationFrame(drawFrame);
    }
    // A native map animates off the JavaScript thread. These frames would starve the pins' background render,
    // unless that render starts first.
    const timer = setTimeout(() => (frameRequestRef.current = requestAnimationFrame(drawFrame)));
    return () => {
      clearTimeout(timer);
      cancelAnimationFrame(frameRequestRef.current);
    };
  }, [targetCamera, isMotionReduced]);

  const gestureHandlers = useMapGestures({
    onChange(from, to, zoomDelta) {
      cancelAnimationFrame(frameRequestRef.current);
      const { x, y } = projectCoordinates(cameraRef.current);
      const previousWorldSize = getWorldSize(cameraRef.current.zoom);
      const zoom = Math.min(Math.max(cameraRef.current.zoom + zoomDelta, MIN_ZOOM), MAX_ZOOM);
      const center = {
        x: x + from.x / previousWorldSize - to.x / getWorldSize(zoom),
        y: y + from.y / previousWorldSize - to.y / getWorldSize(zoom),
      };
      showCamera({ ...constrainCenter(center, zoom, viewHeight), zoom });
    },
    onEnd: () => onCameraChange?.(cameraRef.current),
  });

  return { camera, gestureHandlers };
}
