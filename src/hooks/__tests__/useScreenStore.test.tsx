import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { type ReactNode } from 'react';
import { createStore } from 'zustand';

import { UNFOCUSED_RENDER_DELAY_MS, useScreenStore } from '../useScreenStore';

jest.useFakeTimers();

function renderChangedStore({ isFocused }: { isFocused: boolean }) {
  const store = createStore(() => ({ count: 0 }));
  const navigation = { isFocused: () => isFocused, addListener: jest.fn() };
  const wrapper = ({ children }: { children: ReactNode }) => (
    <NavigationContext value={navigation as never}>{children}</NavigationContext>
  );
  const { result } = renderHook(() => useScreenStore(store, (state) => state.count), { wrapper });
  act(() => store.setState({ count: 1 }));
  return { result, emitFocus: navigation.addListener.mock.calls[0][1] };
}

it('renders a change at once on a focused screen', () => {
  expect(renderChangedStore({ isFocused: true }).result.current).toBe(1);
});

it('keeps the previous value on an unfocused screen', () => {
  expect(renderChangedStore({ isFocused: false }).result.current).toBe(0);
});

it('renders the change after the delay', () => {
  const { result } = renderChangedStore({ isFocused: false });

  act(() => jest.advanceTimersByTime(UNFOCUSED_RENDER_DELAY_MS));

  expect(result.current).toBe(1);
});

it('renders the change when the screen gains focus', () => {
  const { result, emitFocus } = renderChangedStore({ isFocused: false });

  act(emitFocus);

  expect(result.current).toBe(1);
});
