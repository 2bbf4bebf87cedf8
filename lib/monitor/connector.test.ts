import { createConnectedFixture, flushMicrotasks } from '@/tests/fixtures/monitorConnection';

describe('reconnection', () => {
  test('needs no timer after a drop', async () => {
    const { bluetooth, listEvents } = await createConnectedFixture();

    bluetooth.dropLinks();
    await flushMicrotasks();

    expect(listEvents('connected', 'disconnected').map(({ kind }) => kind)).toEqual([
      'connected',
      'disconnected',
      'connected',
    ]);
  });

  test('needs no timer after attempts that each expire in 30 s', async () => {
    const { bluetooth, getState } = await createConnectedFixture();
    const connect = jest.spyOn(bluetooth, 'connect');
    for (let attemptIndex = 0; attemptIndex < 6; attemptIndex += 1) {
      connect.mockImplementationOnce(async () => {
        jest.setSystemTime(Date.now() + 30_000);
        throw new Error('GATT status 133');
      });
    }

    bluetooth.dropLinks();
    await flushMicrotasks();

    expect(getState().status).toBe('connected');
  });

  test('spaces attempts that fail at once', async () => {
    const { bluetooth } = await createConnectedFixture();
    const connect = jest.spyOn(bluetooth, 'connect');
    bluetooth.store.setState({ failsToConnect: true });

    bluetooth.dropLinks();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(connect).toHaveBeenCalledTimes(9);
  });

  describe('after 10 minutes of failures in the background', () => {
    let fixture;

    beforeEach(async () => {
      fixture = await createConnectedFixture();
      fixture.lifecycle.setForeground(false);
      fixture.bluetooth.store.setState({ failsToConnect: true });
      fixture.bluetooth.dropLinks();
      await jest.advanceTimersByTimeAsync(610_000);
      fixture.bluetooth.store.setState({ failsToConnect: false });
    });

    test('stops', async () => {
      await jest.advanceTimersByTimeAsync(10_000);

      expect(fixture.getState().status).toBe('reconnecting');
    });

    test('resumes in the foreground', async () => {
      fixture.lifecycle.setForeground(true);
      await flushMicrotasks();

      expect(fixture.getState().status).toBe('connected');
    });
  });

  test('follows Bluetooth being turned off and on', async () => {
    const { bluetooth, listEvents } = await createConnectedFixture();
    bluetooth.store.setState({ bluetoothState: 'poweredOff' });
    await jest.advanceTimersByTimeAsync(30_000);

    bluetooth.store.setState({ bluetoothState: 'poweredOn' });
    await flushMicrotasks();

    expect(listEvents('connected')).toHaveLength(2);
  });

  test('treats 10 s without a packet as a disconnect', async () => {
    const { bluetooth, listEvents } = await createConnectedFixture();

    bluetooth.store.setState({ isLinkSilent: true });
    await jest.advanceTimersByTimeAsync(10_000);

    expect(listEvents('disconnected')).toHaveLength(1);
  });

  test('does not follow forgetMonitor', async () => {
    const { connection, lifecycle, getState } = await createConnectedFixture();

    connection.forgetMonitor();
    lifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getState()).toMatchObject({ status: 'disconnected', monitor: null });
  });

  test('continues the monitor log', async () => {
    const { bluetooth, connection } = await createConnectedFixture();

    bluetooth.dropLinks();
    await jest.advanceTimersByTimeAsync(1000);

    expect(connection.getLogText()).toMatch(/"connect".+"0031".+"disconnect".+"connect".+"0031"/s);
  });
});
