import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';

interface PageButtonsProps {
  /** 0 is the latest page. */
  pageIndex: number;
  hasEarlierPage: boolean;
  onChange: (pageIndex: number) => void;
}

export function PageButtons({
  pageIndex,
  hasEarlierPage,
  onChange,
}: PageButtonsProps): ReactElement {
  return (
    <View className="-mr-2 flex-row">
      <IconButton
        icon={ChevronLeft}
        label="Earlier"
        disabled={!hasEarlierPage}
        onPress={() => onChange(pageIndex + 1)}
      />
      <IconButton
        icon={ChevronRight}
        label="Later"
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
    </View>
  );
}
