import { act, renderHook } from '@testing-library/react-native';

import { useMapLoadTimeout } from './useMapLoadTimeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const renderTimeout = (isOnline) =>
  renderHook((value) => useMapLoadTimeout(value, 'roadmap', true), { initialProps: isOnline });
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

it.each([
  [false, 1999, false],
  [false, 2000, true],
  [true, 9999, false],
  [true, 10_000, true],
])('with isOnline %s, after %d ms hasTimedOut is %s', (isOnline, durationMs, expected) => {
  const { result } = renderTimeout(isOnline);
  advanceTime(durationMs);
  expect(result.current.hasTimedOut).toBe(expected);
});

it('does not time out after the map has loaded', () => {
  const { result } = renderTimeout(false);
  act(() => result.current.handleLoad());
  advanceTime(2000);
  expect(result.current.hasTimedOut).toBe(false);
});

it('does not time out while another tab covers the map', () => {
  const { result } = renderHook(() => useMapLoadTimeout(true, 'roadmap', false));
  advanceTime(10_000);
  expect(result.current.hasTimedOut).toBe(false);
});

it('tries the chosen map type again when the connection returns', () => {
  const { result, rerender } = renderTimeout(false);
  advanceTime(2000);
  rerender(true);
  expect(result.current.hasTimedOut).toBe(false);
});
