import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

export function Missing2kNotice(): ReactElement {
  return (
    <Notice
      icon={Gauge}
      tone="accent"
      title="Row a 2k to unlock"
      message="Your bands come from your best 2,000 m."
    >
      <Button
        variant="secondary"
        size="small"
        label="Row"
        aria-label="Start a row"
        onPress={() => router.navigate('/')}
      />
    </Notice>
  );
}
