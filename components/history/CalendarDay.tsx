import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import { formatDistance } from '@/utils/format';
import { formatLocalDate, getToday, type LocalDate } from '@/utils/localTime';
import { truncateToTenth } from '@/utils/math';

/** Fixed thresholds, so that a shade means the same in every month. */
const SHADES = [
  { minDistanceM: 12_000, background: 'bg-primary', text: 'text-primary-foreground' },
  { minDistanceM: 8000, background: 'bg-primary/60', text: 'text-foreground' },
  { minDistanceM: 4000, background: 'bg-primary/35', text: 'text-foreground' },
  { minDistanceM: 1, background: 'bg-primary/15', text: 'text-foreground' },
];

/** 7250 → "7.2k", 500 → "500" */
function formatCompactDistance(distanceM: number): string {
  return distanceM < 1000 ? String(Math.floor(distanceM)) : `${truncateToTenth(distanceM / 1000)}k`;
}

interface CalendarDayProps {
  date: LocalDate;
  distanceM: number;
  isSelected: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  distanceM,
  isSelected,
  onPress,
}: CalendarDayProps): ReactElement {
  const shade = SHADES.find(({ minDistanceM }) => distanceM >= minDistanceM);
  return (
    <Pressable
      role="button"
      aria-label={`${formatLocalDate(date, 'EEEE d MMMM')}, ${shade ? formatDistance(distanceM) : 'no rows'}`}
      aria-selected={isSelected}
      onPress={onPress}
      className={mergeClasses(
        'h-[50px] rounded-xl border-2 p-px active:opacity-60',
        isSelected ? 'border-foreground' : 'border-foreground/0',
      )}
    >
      <View
        className={mergeClasses(
          'flex-1 items-center justify-center rounded-[9px]',
          shade?.background ?? 'bg-primary/0',
        )}
      >
        <Text
          maxFontSizeMultiplier={1.2}
          className={mergeClasses(
            'text-[14px] leading-[18px]',
            shade ? ['font-semibold', shade.text] : 'text-muted-foreground',
            date === getToday() && ['font-bold underline', !shade && 'text-accent'],
          )}
        >
          {formatLocalDate(date, 'd')}
        </Text>
        {shade && (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            className={mergeClasses('text-xs', shade.text)}
          >
            {formatCompactDistance(distanceM)}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
