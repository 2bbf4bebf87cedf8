import { createMonitorLog } from '@/lib/monitor/monitorLog';

beforeEach(() => jest.useFakeTimers());

function createConnectedLog(capacity) {
  const log = createMonitorLog(capacity);
  log.appendConnection('first');
  return log;
}

function appendStatus(log, byte) {
  jest.advanceTimersByTime(500);
  log.append({ direction: 'notify', characteristic: '0031', bytes: Uint8Array.of(byte) });
}

function listEvents(log) {
  return log
    .getText()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

test('is empty before the first connection', () => {
  expect(createMonitorLog().getText()).toBe('');
});

test('writes one capture event a line', () => {
  const log = createConnectedLog();

  appendStatus(log, 0x0a);

  expect(log.getText()).toBe(
    '{"timeMs":0,"direction":"connect"}\n' +
      '{"timeMs":500,"direction":"notify","characteristic":"0031","hex":"0a"}\n',
  );
});

test('keeps the newest events, after a connect event, once it is full', () => {
  const log = createConnectedLog(3);

  [1, 2, 3, 4].forEach((byte) => appendStatus(log, byte));

  expect(listEvents(log).map(({ hex, direction }) => hex ?? direction)).toEqual([
    'connect',
    '02',
    '03',
    '04',
  ]);
});

test('starts again for another monitor', () => {
  const log = createConnectedLog();
  appendStatus(log, 1);

  log.appendConnection('second');

  expect(listEvents(log)).toEqual([{ timeMs: 0, direction: 'connect' }]);
});

test('keeps times in order when the clock is set back', () => {
  const log = createConnectedLog();
  jest.setSystemTime(Date.now() - 3_600_000);

  [1, 2].forEach((byte) => appendStatus(log, byte));

  expect(listEvents(log).map(({ timeMs }) => timeMs)).toEqual([0, 0, 500]);
});
