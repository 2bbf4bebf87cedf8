import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { ReconnectingNotice } from '@/components/live/ReconnectingNotice';
import { useLiveWorkout } from '@/components/live/useLiveWorkout';
import { Notice } from '@/components/ui/notice';
import { WatchLostNotice } from '@/components/watch/WatchLostNotice';

/** Only the most serious fault is shown, so that the split keeps its room. */
export function LiveNotice(): ReactElement {
  const { isStorageFailing, reconnectDeadlineAt } = useLiveWorkout();
  if (isStorageFailing) {
    return (
      <Notice
        icon={TriangleAlert}
        tone="destructive"
        title="Can’t save to this device"
        message="Free up some storage and leave Pacelane open. It keeps trying."
      />
    );
  }
  if (reconnectDeadlineAt !== null) return <ReconnectingNotice deadlineAt={reconnectDeadlineAt} />;
  return <WatchLostNotice />;
}
