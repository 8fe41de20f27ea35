import { act, renderHook } from '@testing-library/react-native';

import { useMapCamera } from '../hooks/useMapCamera';

jest.mock('../../profile/hooks/useProfile', () => ({ useProfile: () => ({}) }));

const FRAME = { width: 390, height: 844, topInset: 130, bottomInset: 190 };
const NEW_CAMERA = { lat: 38.7, lng: -9.1, zoom: 6 };

it('adopts the camera at which a gesture ended', () => {
  const { result } = renderHook(() => useMapCamera([], FRAME, 'key'));

  act(() => result.current.acceptViewCamera(NEW_CAMERA));

  expect(result.current.camera).toEqual(NEW_CAMERA);
});

it('keeps a new camera when the previous animation ends before the next render', () => {
  const { result } = renderHook(() => useMapCamera([], FRAME, 'key'));
  const { camera: previousCamera, setCamera, acceptViewCamera } = result.current;

  act(() => {
    setCamera(NEW_CAMERA);
    acceptViewCamera(previousCamera);
  });

  expect(result.current.camera).toEqual(NEW_CAMERA);
});
