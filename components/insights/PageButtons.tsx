import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

interface PageButtonsProps {
  /** 0 is the latest page. */
  pageIndex: number;
  hasEarlierPage: boolean;
  /** Shown between the buttons when no heading says how far they move, such as "12 weeks". */
  stepLabel?: string;
  onChange: (pageIndex: number) => void;
}

export function PageButtons({
  pageIndex,
  hasEarlierPage,
  stepLabel,
  onChange,
}: PageButtonsProps): ReactElement {
  return (
    <View className="-mr-2 flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        label="Earlier"
        disabled={!hasEarlierPage}
        onPress={() => onChange(pageIndex + 1)}
      />
      {stepLabel !== undefined && (
        <Text variant="caption" maxFontSizeMultiplier={1.2}>
          {stepLabel}
        </Text>
      )}
      <IconButton
        icon={ChevronRight}
        label="Later"
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
    </View>
  );
}
