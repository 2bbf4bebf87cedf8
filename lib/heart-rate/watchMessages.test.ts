import fc from 'fast-check';

import { createPhoneMessage, parseWatchMessage } from '@/lib/heart-rate/watchMessages';
import { LIVE_WORKOUT } from '@/tests/fixtures/watch';

describe('parseWatchMessage', () => {
  test('accepts exactly the readings from 25 to 250 bpm', () => {
    fc.assert(
      fc.property(fc.integer({ min: -10, max: 300 }), fc.nat(), (bpm, sampledAt) => {
        const message = { type: 'heartRate', bpm, sampledAt, sentAt: sampledAt };

        expect(parseWatchMessage(JSON.stringify(message))).toEqual(
          bpm >= 25 && bpm <= 250 ? message : undefined,
        );
      }),
    );
  });

  test('rejects arbitrary text and JSON without throwing', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.json()), (text) => {
        expect(parseWatchMessage(text)).toBeUndefined();
      }),
    );
  });

  test.each([
    '{"type":"heartRate","bpm":140}',
    '{"type":"heartRate","bpm":"140","sampledAt":1,"sentAt":1}',
    '{"type":"cadence"}',
  ])('rejects %s', (text) => {
    expect(parseWatchMessage(text)).toBeUndefined();
  });

  test('ignores a field added by a newer companion', () => {
    expect(parseWatchMessage('{"type":"ping","battery":80}')).toEqual({ type: 'ping' });
  });
});

describe('createPhoneMessage', () => {
  test('formats the live figures', () => {
    expect(createPhoneMessage(LIVE_WORKOUT)).toEqual({
      type: 'workout',
      split: '1:58',
      isBehind: false,
      distance: '1,248',
      time: '4:58',
    });
  });

  test('marks a pace slower than the target as behind', () => {
    expect(createPhoneMessage({ ...LIVE_WORKOUT, smoothedPace: 120.1 }).isBehind).toBe(true);
  });

  test('shows a dash in the normal colour when not rowing', () => {
    const pausedWorkout = { ...LIVE_WORKOUT, phase: 'paused', pace: null, smoothedPace: null };

    expect(createPhoneMessage(pausedWorkout)).toMatchObject({ split: '–', isBehind: false });
  });

  test('is idle once the workout has finished', () => {
    expect(createPhoneMessage({ ...LIVE_WORKOUT, phase: 'finished' })).toEqual({ type: 'idle' });
  });
});
