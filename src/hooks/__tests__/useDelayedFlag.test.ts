import { act, renderHook } from '@testing-library/react-native';

import { useDelayedFlag } from '../useDelayedFlag';

jest.useFakeTimers();

function renderSetFlag() {
  return renderHook((isSet: boolean) => useDelayedFlag(isSet, 4000), { initialProps: true });
}

it('stays false for consecutive requests that each finish within delayMs', () => {
  const { result, rerender } = renderSetFlag();
  act(() => jest.advanceTimersByTime(3000));

  rerender(false);
  rerender(true);
  act(() => jest.advanceTimersByTime(3000));

  expect(result.current).toBe(false);
});

it('starts the delay again after a slow request', () => {
  const { result, rerender } = renderSetFlag();
  act(() => jest.advanceTimersByTime(4000));
  expect(result.current).toBe(true);

  rerender(false);
  rerender(true);

  expect(result.current).toBe(false);
});
