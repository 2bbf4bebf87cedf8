import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigateBack } from '@/components/shell/navigateBack';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Wordmark } from '@/components/ui/wordmark';
import { mergeClasses } from '@/lib/theme/mergeClasses';

interface ScreenHeaderProps {
  /** Defaults to the wordmark. */
  title?: string;
  hasBackButton?: boolean;
  /** `IconButton`s at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, hasBackButton, children }: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  // Equal bases centre the title. Yoga would add unequal minimum widths to the sides' shares.
  const sideClasses = children ? 'grow basis-[88px]' : 'grow basis-11';
  return (
    <View
      className="border-b border-border bg-card"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View className="h-[50px] flex-row items-center px-1.5">
        <View className={mergeClasses(sideClasses, 'min-w-11 shrink')}>
          {hasBackButton && <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} />}
        </View>
        {title === undefined ? (
          <Wordmark />
        ) : (
          <Text
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className={children ? 'max-w-[56%]' : 'shrink'}
          >
            {title}
          </Text>
        )}
        <View className={mergeClasses(sideClasses, 'flex-row justify-end')}>{children}</View>
      </View>
    </View>
  );
}
