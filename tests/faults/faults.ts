import { sampleItem, sampleRange } from '@/dev/random';
import { DESTINATION_IDS } from '@/types/sync';

const CLOCK_OFFSETS_MS = [-86_400_000, -3_600_000, -20_000, 20_000, 3_600_000, 86_400_000];

/**
 * Each fault has `start(scenario)`. One that lasts also has the range of its duration, and
 * `end(scenario)`.
 */
export const FAULTS = {
  shortDisconnect: createLinkFault({ isInRange: false }, [0.5, 20]),
  longDisconnect: { ...createLinkFault({ isInRange: false }, [55, 70]), needsLongWorkout: true },
  silentLink: createLinkFault({ isLinkSilent: true }, [1, 15]),

  unreliablePackets: {
    durationRangeS: [2, 40],
    start: (scenario) =>
      (scenario.packetFaultProbability = sampleRange(scenario.random, 0.05, 0.5)),
    end: (scenario) => (scenario.packetFaultProbability = 0),
  },

  fullDisk: {
    durationRangeS: [1, 25],
    start: ({ services }) => services.sqlConnection.store.setState({ isDiskFull: true }),
    end: ({ services }) => services.sqlConnection.store.setState({ isDiskFull: false }),
  },

  kill: { start: ({ process }) => process.kill() },

  killDuringWrite: {
    start: ({ process, random }) => process.killAfterStatements(sampleRange(random, 0, 40)),
  },

  clockChange: {
    start: ({ clock, random, startedAt, timeMs }) =>
      clock.setSystemTime(startedAt + timeMs + sampleItem(random, CLOCK_OFFSETS_MS)),
  },

  ignoredStop: {
    durationRangeS: [12, 20],
    start({ services, process }) {
      services.bluetooth.store.setState({ ignoresTerminate: true });
      if (!process.isKilled()) void process.runtime.recorder.stopWorkout();
    },
    end: ({ services }) => services.bluetooth.store.setState({ ignoresTerminate: false }),
  },

  airplaneMode: {
    durationRangeS: [1, 60],
    start: ({ services }) => services.network.setAirplaneMode(true),
    end: ({ services }) => services.network.setAirplaneMode(false),
  },

  unreliableDestinations: {
    durationRangeS: [10, 200],
    start: (scenario) =>
      setDestinationFaults(scenario, () =>
        sampleItem(scenario.random, [null, 'fail', 'hang', 'loseResponse', 'loseResponse']),
      ),
    end: (scenario) => setDestinationFaults(scenario, () => null),
  },
};

function createLinkFault(controls, durationRangeS) {
  const [[name, value]] = Object.entries(controls);
  return {
    durationRangeS,
    start: ({ services }) => services.bluetooth.store.setState({ [name]: value }),
    end: ({ services }) => services.bluetooth.store.setState({ [name]: !value }),
  };
}

function setDestinationFaults({ services }, getFault) {
  for (const destinationId of DESTINATION_IDS) {
    const fault = getFault();
    if (destinationId === 'health') services.healthStore.controls.setState({ fault });
    else services.network.setFault(destinationId, fault);
  }
}
