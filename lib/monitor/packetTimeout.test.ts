import { startPacketTimeout } from '@/lib/monitor/packetTimeout';

let onTimeout;
let packetTimeout;

beforeEach(() => {
  jest.useFakeTimers();
  onTimeout = jest.fn();
  packetTimeout = startPacketTimeout(onTimeout);
});

test.each([
  [9999, 0],
  [10_000, 1],
])('%d ms after the last packet, has timed out %d times', (silenceMs, expectedCount) => {
  jest.advanceTimersByTime(4000);
  packetTimeout.recordPacket();

  jest.advanceTimersByTime(silenceMs);

  expect(onTimeout).toHaveBeenCalledTimes(expectedCount);
});

test('lets a packet that queued during a suspension cancel the overdue timeout', () => {
  jest.setSystemTime(Date.now() + 300_000);
  jest.advanceTimersToNextTimer();

  packetTimeout.recordPacket();
  jest.advanceTimersByTime(9000);

  expect(onTimeout).not.toHaveBeenCalled();
});

test.each([300_000, -300_000])('still times out after the clock jumps by %d ms', (jumpMs) => {
  jest.setSystemTime(Date.now() + jumpMs);

  jest.advanceTimersByTime(20_000);

  expect(onTimeout).toHaveBeenCalledTimes(1);
});
