import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { type DateRange, shiftMonth } from '@/utils/calendar';
import { formatLocalDate, type LocalDate, parseLocalDate } from '@/utils/localTime';
import { clamp } from '@/utils/math';

interface MonthSelectorProps {
  monthStart: LocalDate;
  /** The months that overlap this range can be selected. */
  selectableRange: DateRange;
  onChange: (monthStart: LocalDate) => void;
}

export function MonthSelector({
  monthStart,
  selectableRange,
  onChange,
}: MonthSelectorProps): ReactElement {
  const { isNarrow } = useWindowLayout();

  function countMonthsTo(date: LocalDate): number {
    return differenceInCalendarMonths(parseLocalDate(date), parseLocalDate(monthStart));
  }

  const minOffset = Math.min(0, countMonthsTo(selectableRange.from));
  const maxOffset = Math.max(0, countMonthsTo(selectableRange.to));

  function renderButton(icon: LucideIcon, label: string, monthCount: number): ReactElement {
    const offset = clamp(monthCount, minOffset, maxOffset);
    return (
      <IconButton
        icon={icon}
        label={label}
        disabled={offset === 0}
        onPress={() => onChange(shiftMonth(monthStart, offset))}
      />
    );
  }

  return (
    <View className="flex-row items-center">
      {renderButton(ChevronsLeft, 'Back a year', -12)}
      {renderButton(ChevronLeft, 'Previous month', -1)}
      <Text
        variant="heading"
        aria-live="polite"
        maxFontSizeMultiplier={1.2}
        className="flex-1 text-center"
      >
        {formatLocalDate(monthStart, isNarrow ? 'MMM yyyy' : 'MMMM yyyy')}
      </Text>
      {renderButton(ChevronRight, 'Next month', 1)}
      {renderButton(ChevronsRight, 'Forward a year', 12)}
    </View>
  );
}
