import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import {
  formatEffortPace,
  formatEffortScope,
  formatEffortValue,
} from '@/components/insights/bests/formatEffort';
import { Figure } from '@/components/ui/figure';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import type { PersonalBest } from '@/types/analysis';
import { joinDetails } from '@/utils/format';
import { preventLineBreaks } from '@/utils/preventLineBreaks';

interface EffortRowProps {
  best: PersonalBest;
  title: string;
  /** Follows the pace. */
  detail: string | null;
  badge?: ReactNode;
  isSelected?: boolean;
  onPress: () => void;
}

export function EffortRow({
  best,
  title,
  detail,
  badge,
  isSelected,
  onPress,
}: EffortRowProps): ReactElement {
  const { isNarrow } = useWindowLayout();
  const details = [formatEffortPace(best), detail ?? ''].map(preventLineBreaks);
  const captionLines = [...(isNarrow ? details : [joinDetails(details)]), formatEffortScope(best)];
  const selectionClass = isSelected ? 'text-accent' : undefined;
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-row items-center gap-2 py-2.5 active:opacity-60"
    >
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="label" className={mergeClasses('shrink', selectionClass)}>
            {title}
          </Text>
          {badge}
        </View>
        <Text variant="caption">{captionLines.filter(Boolean).join('\n')}</Text>
      </View>
      <Figure size={28} className={selectionClass}>
        {formatEffortValue(best)}
      </Figure>
      <Icon icon={ChevronRight} color={isSelected ? 'accent' : 'muted-foreground'} size={18} />
    </Pressable>
  );
}
