import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Download from 'lucide-react-native/icons/download';
import FlagOff from 'lucide-react-native/icons/flag-off';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Link from 'lucide-react-native/icons/link';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ComponentProps, ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import type { EndReason, Workout } from '@/types/workout';

const NOTICES_BY_END_REASON: Record<EndReason, ComponentProps<typeof Notice> | null> = {
  completed: null,
  stopped: {
    icon: FlagOff,
    tone: 'neutral',
    title: 'Ended early',
    message: 'You stopped before the finish. Every metre still counts.',
  },
  disconnected: {
    icon: BluetoothOff,
    title: 'Incomplete',
    message: 'The monitor was out of reach for part of this row, so some metres may be missing.',
  },
  recovered: {
    icon: LifeBuoy,
    title: 'Recovered',
    message: 'Pacelane closed during this row. It is saved up to that moment.',
  },
  abandoned: {
    icon: TimerOff,
    tone: 'neutral',
    title: 'Saved automatically',
    message: 'This row ended after 10 minutes without a stroke.',
  },
};

/** Explains how the workout came to be saved, unless it was rowed to its end as usual. */
export function WorkoutNotices({ workout }: { workout: Workout }): ReactElement {
  const endNotice = workout.endReason && NOTICES_BY_END_REASON[workout.endReason];
  return (
    <>
      {workout.isContinued && (
        <Notice
          icon={Link}
          tone="accent"
          title="Continued"
          message="The first part of this piece is saved as its own row. No metre counts twice."
        />
      )}
      {endNotice && <Notice {...endNotice} />}
      {workout.source === 'imported' && (
        <Notice
          icon={Download}
          tone="accent"
          title="Imported"
          message="This row came from your Concept2 Logbook."
        />
      )}
    </>
  );
}
