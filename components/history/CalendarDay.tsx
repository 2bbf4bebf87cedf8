import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import { formatDistance } from '@/utils/format';
import { formatLocalDate, type LocalDate } from '@/utils/localTime';
import { truncateToTenth } from '@/utils/math';

/** Fixed thresholds, so that a shade means the same in every month. */
const SHADES = [
  { minDistanceM: 12_000, background: 'bg-primary', text: 'text-primary-foreground' },
  { minDistanceM: 8000, background: 'bg-primary/60', text: 'text-foreground' },
  { minDistanceM: 4000, background: 'bg-primary/40', text: 'text-foreground' },
  { minDistanceM: 1, background: 'bg-primary/20', text: 'text-foreground' },
];

/** 500 → "500", 7250 → "7.2k", 100500 → "100k" */
function formatCompactDistance(distanceM: number): string {
  if (distanceM < 1000) return String(distanceM);
  const distanceKm = distanceM / 1000;
  return `${distanceKm < 100 ? truncateToTenth(distanceKm) : Math.floor(distanceKm)}k`;
}

interface CalendarDayProps {
  date: LocalDate;
  distanceM: number;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  distanceM,
  isToday,
  isSelected,
  onPress,
}: CalendarDayProps): ReactElement {
  const shade = SHADES.find(({ minDistanceM }) => distanceM >= minDistanceM);
  const dayName = `${isToday ? 'Today, ' : ''}${formatLocalDate(date, 'EEEE d MMMM')}`;
  return (
    <Pressable
      role="button"
      aria-label={`${dayName}, ${shade ? formatDistance(distanceM) : 'no rows'}`}
      aria-selected={isSelected}
      onPress={onPress}
      className={mergeClasses(
        'h-[50px] rounded-xl border-2 p-px active:opacity-60',
        isSelected ? 'border-foreground' : 'border-foreground/0',
      )}
    >
      <View
        className={mergeClasses(
          'flex-1 items-center rounded-[9px] pt-[5px]',
          shade?.background ?? 'bg-muted/40',
        )}
      >
        <Text
          maxFontSizeMultiplier={1.2}
          className={mergeClasses(
            'text-[14px] leading-[18px]',
            shade ? ['font-semibold', shade.text] : 'text-muted-foreground',
            isToday && ['font-bold underline', !shade && 'text-accent'],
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
