import { throttle } from '@/utils/throttle';

jest.useFakeTimers();

test('runs the first call at once', () => {
  const callback = jest.fn();

  throttle(callback, 100)();

  expect(callback).toHaveBeenCalledTimes(1);
});

test('merges later calls into one at the end of the interval', () => {
  const callback = jest.fn();
  const throttled = throttle(callback, 100);

  throttled();
  throttled();
  throttled();
  jest.advanceTimersByTime(1000);

  expect(callback).toHaveBeenCalledTimes(2);
});
