import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PACE_COLUMN } from '@/components/summary/splitTable';
import type { SplitTableLayout } from '@/components/summary/splitTableLayout';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { mergeClasses } from '@/lib/theme/mergeClasses';

interface SplitCellsProps {
  layout: SplitTableLayout;
  cells: readonly string[];
  isHeading?: boolean;
  isBehindTarget?: boolean;
}

export function SplitCells({
  layout,
  cells,
  isHeading,
  isBehindTarget,
}: SplitCellsProps): ReactElement {
  const fontSize = isHeading ? layout.fontSize - 1 : layout.fontSize;
  return (
    <View className="flex-row">
      {cells.map((cell, index) => {
        const isPace = !isHeading && layout.columns[index] === PACE_COLUMN;
        const isSlower = isPace && isBehindTarget;
        return (
          <View
            key={index}
            className={mergeClasses('flex-row items-center', index > 0 && 'grow justify-end')}
            style={{ width: layout.textWidths[index] }}
          >
            {isSlower && <Icon icon={ArrowDown} color="pace-behind" size={fontSize - 2} />}
            <Text
              isTabular
              numberOfLines={1}
              allowFontScaling={false}
              className={mergeClasses(
                isHeading && 'text-muted-foreground',
                isPace && 'font-bold',
                isSlower && 'text-pace-behind',
              )}
              style={{ fontSize }}
            >
              {cell}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
