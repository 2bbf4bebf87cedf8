import { DISTANT_MONITOR_ID } from '@/dev/monitor/advertisements';
import {
  createConnectedFixture,
  createMonitorFixture,
  flushMicrotasks,
  MONITOR,
  runUntilSettled,
} from '@/tests/fixtures/monitorConnection';

describe('launch', () => {
  test('calls no Bluetooth method without a remembered monitor', async () => {
    const { bluetooth, connection, lifecycle } = createMonitorFixture();
    const methodNames = ['requestPermission', 'getState', 'subscribeToStateChange', 'connect'];
    const spies = methodNames.map((name) => jest.spyOn(bluetooth, name));

    connection.reconnect();
    lifecycle.setForeground(true);
    await flushMicrotasks();

    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  test('connects to the remembered monitor once it wakes', async () => {
    const { bluetooth, connection, settings, getState } = createMonitorFixture({
      isInRange: false,
    });
    settings.setState({ lastMonitorId: MONITOR.id, lastMonitorName: MONITOR.name });
    connection.reconnect();
    await jest.advanceTimersByTimeAsync(600_000);

    bluetooth.store.setState({ isInRange: true });
    await flushMicrotasks();

    expect(getState()).toMatchObject({ status: 'connected', monitor: MONITOR });
  });
});

describe('connect', () => {
  test('remembers the monitor', async () => {
    const { settings } = await createConnectedFixture();

    expect(settings.getState().lastMonitorId).toBe(MONITOR.id);
  });

  test.each([{ isInRange: false }, { failsToConnect: true }])('fails with %j', async (controls) => {
    const { connection, getState } = createMonitorFixture(controls);

    await runUntilSettled(connection.connect(MONITOR));

    expect(getState()).toMatchObject({
      status: 'disconnected',
      failure: { reason: 'unreachable' },
    });
  });

  test('disconnects from one monitor before connecting to another', async () => {
    const { connection, listEvents } = await createConnectedFixture();

    await connection.connect({ id: DISTANT_MONITOR_ID, name: 'PM5' });

    expect(listEvents('connected', 'disconnected').slice(1)).toEqual([
      { kind: 'disconnected' },
      { kind: 'connected', monitorId: DISTANT_MONITOR_ID },
    ]);
  });

  test('returns to the remembered monitor when another is unreachable', async () => {
    const { connection, getState } = await createConnectedFixture();

    await runUntilSettled(connection.connect({ id: 'absent', name: 'PM5' }));

    expect(getState()).toMatchObject({ status: 'connected', monitor: MONITOR });
  });
});

describe.each([true, false])('with hasMachineTypeCharacteristic = %s', (hasCharacteristic) => {
  function hideMachineTypeCharacteristic(bluetooth) {
    const { connect } = bluetooth;
    bluetooth.connect = async (deviceId) => {
      const link = await connect(deviceId);
      const characteristicUuids = link.characteristicUuids.filter(
        (uuid) => !uuid.startsWith('ce060016'),
      );
      return { ...link, characteristicUuids };
    };
  }

  test.each([
    ['skiErg', 'SkiErg'],
    ['bikeErg', 'BikeErg'],
  ])('refuses and does not remember a %s', async (machineType, machine) => {
    const { bluetooth, connection, getState } = createMonitorFixture({ machineType });
    if (!hasCharacteristic) hideMachineTypeCharacteristic(bluetooth);

    await connection.connect(MONITOR);
    await jest.advanceTimersByTimeAsync(2000);

    expect(getState()).toMatchObject({
      status: 'disconnected',
      monitor: null,
      failure: { machine },
    });
  });

  test('emits no status from a SkiErg that is in use', async () => {
    const { bluetooth, connection, listEvents } = createMonitorFixture({ machineType: 'skiErg' });
    if (!hasCharacteristic) hideMachineTypeCharacteristic(bluetooth);
    bluetooth.monitor.startRowing();
    await jest.advanceTimersByTimeAsync(10_000);

    await connection.connect(MONITOR);
    await jest.advanceTimersByTimeAsync(2000);

    expect(listEvents('status')).toEqual([]);
  });
});

test.each([false, true])(
  'emits force curves with the peak of their stroke when isFirstGeneration = %s',
  async (isFirstGeneration) => {
    const { bluetooth, listEvents } = await createConnectedFixture({ isFirstGeneration });

    bluetooth.monitor.startRowing();
    await jest.advanceTimersByTimeAsync(20_000);

    const events = listEvents('stroke', 'forceCurve');
    const curveIndex = events.findLastIndex(({ kind }) => kind === 'forceCurve');
    expect(Math.max(...events[curveIndex].forcesN)).toBeCloseTo(
      events[curveIndex - 1].peakForceN,
      -1,
    );
  },
);

test('stays connected through truncated packets and emits none of them', async () => {
  const { bluetooth, connection, listEvents } = createMonitorFixture();
  bluetooth.setPacketInterceptor((packet, deliver) =>
    deliver({ ...packet, bytes: packet.bytes.slice(0, 5) }),
  );

  await connection.connect(MONITOR);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(listEvents('status', 'paceStatus', 'disconnected')).toEqual([]);
});

test('dispose emits no event', async () => {
  const { bluetooth, connection, listEvents } = await createConnectedFixture();

  connection.dispose();
  bluetooth.dispose();

  expect(listEvents('disconnected')).toEqual([]);
});

test('dispose leaves no timer', async () => {
  const { bluetooth, connection } = await createConnectedFixture();

  connection.dispose();
  bluetooth.dispose();

  expect(jest.getTimerCount()).toBe(0);
});
