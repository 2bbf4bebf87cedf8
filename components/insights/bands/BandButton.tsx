import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { BandRow } from '@/components/insights/bands/BandRow';
import { Figure } from '@/components/ui/figure';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { convertPaceToWatts } from '@/lib/analysis/pace';
import type { PaceBand } from '@/lib/analysis/paceBands';
import { useFigureSize } from '@/lib/hooks/useFigureSize';
import { useSetDefaultTargetPace } from '@/lib/hooks/usePlanDraft';
import { useSettingsStore } from '@/stores/settingsStore';
import { formatInteger, formatPace } from '@/utils/format';

function formatRanges({ fastestPace, slowestPace }: PaceBand): { paces: string; watts: string } {
  const minWatts = formatInteger(convertPaceToWatts(slowestPace));
  if (fastestPace === null) {
    return { paces: `${formatPace(slowestPace)} or faster`, watts: `${minWatts} W and up` };
  }
  return {
    paces: `${formatPace(fastestPace)}–${formatPace(slowestPace)}`,
    watts: `${minWatts}–${formatInteger(convertPaceToWatts(fastestPace))} W`,
  };
}

export function BandButton({
  band,
  bandIndex,
}: {
  band: PaceBand;
  bandIndex: number;
}): ReactElement {
  const figureSize = useFigureSize(25);
  const setDefaultTargetPace = useSetDefaultTargetPace();
  const isSelected = useSettingsStore((settings) => settings.defaultTargetPace === band.targetPace);
  const { paces, watts } = formatRanges(band);

  function setTargetPace(): void {
    setDefaultTargetPace(band.targetPace);
    showToast({
      type: 'success',
      title: `Target pace set to ${formatPace(band.targetPace)}`,
      message: `${band.name} is ready for your next row.`,
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={`${band.name}, ${band.description}, ${paces}, ${watts}`}
      aria-selected={isSelected}
      onPress={setTargetPace}
      className="active:opacity-60"
    >
      <BandRow bandIndex={bandIndex}>
        <View className="items-end gap-0.5">
          <Figure size={figureSize} className={isSelected ? 'text-accent' : undefined}>
            {paces}
          </Figure>
          <Text variant="caption" maxFontSizeMultiplier={1.3}>
            {watts}
          </Text>
        </View>
        <Icon
          icon={isSelected ? CircleCheck : ChevronRight}
          color={isSelected ? 'accent' : 'muted-foreground'}
          size={18}
        />
      </BandRow>
    </Pressable>
  );
}
