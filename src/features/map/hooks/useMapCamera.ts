import { useMemo, useState } from 'react';

import { type MapCamera } from '../../../services/mapView';
import { useProfile } from '../../profile/hooks/useProfile';
import { centerCamera, CITY_ZOOM, fitCamera, isSameCamera, type MapFrame } from '../camera';
import { type CityGroup } from '../cityGroups';

const EMPTY_MAP_ZOOM = 3.4;
const EMPTY_MAP_CENTER = { lat: 48, lng: 10 };

interface MapCameraControls {
  camera: MapCamera;
  isFitted: boolean;
  setCamera: (camera: MapCamera) => void;
  /** Adopts the camera at which the view came to rest. */
  acceptViewCamera: (viewCamera: MapCamera) => void;
  resetCamera: () => void;
}

/** Keeps the camera fitted to `groups` until the user moves it, and fits it again when `resetKey` changes. */
export function useMapCamera(groups: CityGroup[], frame: MapFrame, resetKey: string): MapCameraControls {
  const homeCity = useProfile().data?.homeCity;
  const fittedCamera = useMemo(
    () =>
      fitCamera(groups, frame, CITY_ZOOM) ??
      centerCamera(homeCity ?? EMPTY_MAP_CENTER, EMPTY_MAP_ZOOM, frame),
    [groups, frame, homeCity],
  );
  const [override, setOverride] = useState<{ camera: MapCamera; resetKey: string } | null>(null);
  if (override && override.resetKey !== resetKey) setOverride(null);

  const camera = override?.camera ?? fittedCamera;

  function setCamera(nextCamera: MapCamera): void {
    setOverride(isSameCamera(nextCamera, fittedCamera) ? null : { camera: nextCamera, resetKey });
  }

  return {
    camera,
    isFitted: override === null,
    setCamera,
    acceptViewCamera(viewCamera) {
      // The end of an animation to `camera` must not undo a newer camera that has yet to render.
      if (!isSameCamera(viewCamera, camera)) setCamera(viewCamera);
    },
    resetCamera: () => setOverride(null),
  };
}
