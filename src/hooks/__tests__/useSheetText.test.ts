import { act, renderHook } from '@testing-library/react-native';

import { useSheetText } from '../useSheetText';

it('updates value without a new initialText', () => {
  const { result } = renderHook(() => useSheetText('An', jest.fn()));

  act(() => result.current.onChangeText('Ana'));

  expect(result.current.value).toBe('Ana');
});

it('passes the new text to onChange', () => {
  const onChange = jest.fn();
  const { result } = renderHook(() => useSheetText('An', onChange));

  act(() => result.current.onChangeText('Ana'));

  expect(onChange).toHaveBeenCalledWith('Ana');
});
