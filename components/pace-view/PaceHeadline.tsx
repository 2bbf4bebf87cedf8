import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';

import { LiveCaption } from '@/components/live/LiveCaption';
import { useLiveLayout } from '@/components/live/useLiveLayout';
import type { Headline } from '@/components/pace-view/headline';
import { Button } from '@/components/ui/button';
import { Figure } from '@/components/ui/figure';
import { measureFigureWidth } from '@/lib/theme/figureMetrics';
import { useTheme } from '@/lib/theme/useTheme';

const FIGURE_SIZE = 88;
const SUFFIX_SIZE_RATIO = 0.46;

function HeadlineFigure({ text, suffix, color }: Headline): ReactElement {
  const { colors } = useTheme();
  const { panelWidth, scale } = useLiveLayout();
  const suffixText = suffix && ` ${suffix}`;
  const widthEm = measureFigureWidth(text, 1) + measureFigureWidth(suffixText, SUFFIX_SIZE_RATIO);
  const size = Math.floor(Math.min(FIGURE_SIZE * scale, panelWidth / widthEm));
  return (
    <Figure size={size} style={{ color: colors[color] }}>
      {text}
      <NativeText allowFontScaling={false} style={{ fontSize: size * SUFFIX_SIZE_RATIO }}>
        {suffixText}
      </NativeText>
    </Figure>
  );
}

interface PaceHeadlineProps {
  headline: Headline | null;
  onSetTarget: () => void;
}

/** The gap to the pace boat or, without one, the offer to set a target. */
export function PaceHeadline({ headline, onSetTarget }: PaceHeadlineProps): ReactElement {
  const { scale } = useLiveLayout();
  return (
    <View
      className="items-center justify-center gap-1.5 py-1"
      style={{ minHeight: (FIGURE_SIZE + 12) * scale }}
    >
      {headline ? (
        <HeadlineFigure {...headline} />
      ) : (
        <>
          <Button label="Set a target pace" icon={Target} onPress={onSetTarget} />
          <LiveCaption>A pace boat will row it beside you.</LiveCaption>
        </>
      )}
    </View>
  );
}
