import type { LucideIcon } from 'lucide-react-native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { BluetoothState } from '@/types/bluetooth';
import type { ConnectionFailure } from '@/types/monitor';

export interface ConnectionProblem {
  icon: LucideIcon;
  title: string;
  message: string;
}

const BLUETOOTH_PROBLEMS: Record<Exclude<BluetoothState, 'poweredOn'>, ConnectionProblem> = {
  unauthorized: {
    icon: Lock,
    title: 'Bluetooth isn’t allowed',
    message: 'Let Pacelane use Bluetooth to find nearby devices. Your history works without it.',
  },
  poweredOff: {
    icon: BluetoothOff,
    title: 'Bluetooth is off',
    message: 'Turn it on and the search starts by itself.',
  },
  locationOff: {
    icon: MapPinOff,
    title: 'Location is off',
    message:
      'This version of Android finds Bluetooth devices only while Location is on. Pacelane never reads where you are.',
  },
  unsupported: {
    icon: BluetoothOff,
    title: 'Bluetooth isn’t available',
    message: 'This device has no Bluetooth Low Energy. Your history works without it.',
  },
};

export function getBluetoothProblem(state: BluetoothState | null): ConnectionProblem | null {
  return state === null || state === 'poweredOn' ? null : BLUETOOTH_PROBLEMS[state];
}

export function describeFailure(failure: ConnectionFailure): ConnectionProblem {
  return failure.reason === 'unsupportedMachine'
    ? {
        icon: TriangleAlert,
        title: `That monitor is on a ${failure.machine}`,
        message: 'Pacelane records rowing only. Choose a monitor on a rowing machine.',
      }
    : {
        icon: TriangleAlert,
        title: `Couldn’t connect to ${failure.monitor.name}`,
        message: 'Wake the monitor, close any other rowing app, and tap it again.',
      };
}
