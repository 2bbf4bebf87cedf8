import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useBillingProducts } from '@/lib/hooks/useBillingProducts';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import { formatCount } from '@/utils/format';

const FULL_SIZE_MIN_WINDOW_HEIGHT = 700;

interface ProLockedCardProps {
  title: string;
  message: string;
}

/** Stands in for a Pro feature and opens the paywall. */
export function ProLockedCard({ title, message }: ProLockedCardProps): ReactElement {
  const isCompact = useWindowLayout().height < FULL_SIZE_MIN_WINDOW_HEIGHT;
  // The paywall preselects the first product, so that is the trial to promise.
  const trial = useBillingProducts().data?.[0].trial;
  return (
    <Card className={mergeClasses('w-full max-w-[440px] self-center', !isCompact && 'gap-4 p-6')}>
      <View className="items-center gap-2">
        {!isCompact && <IconTile icon={Lock} size={56} />}
        <Text
          variant="title"
          className={mergeClasses('text-center', isCompact ? 'text-lg' : 'text-xl')}
        >
          {title}
        </Text>
        <Text variant={isCompact ? 'caption' : 'description'} className="text-center">
          {message}
        </Text>
      </View>
      <Button
        label={
          trial ? `Try Pro free for ${formatCount(trial.count, trial.unit)}` : 'Unlock with Pro'
        }
        icon={isCompact ? Lock : undefined}
        size={isCompact ? 'small' : 'large'}
        onPress={() => router.navigate('/paywall')}
      />
    </Card>
  );
}
