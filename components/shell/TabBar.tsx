import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { mergeClasses } from '@/lib/theme/mergeClasses';

const TABS_BY_ROUTE_NAME: Record<string, { label: string; icon: LucideIcon }> = {
  index: { label: 'Row', icon: Waves },
  history: { label: 'History', icon: History },
  insights: { label: 'Insights', icon: ChartColumn },
  settings: { label: 'Settings', icon: Settings },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { isWide } = useWindowLayout();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {state.routes.map((route, index) => {
        const { label, icon } = TABS_BY_ROUTE_NAME[route.name];
        const isSelected = index === state.index;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => {
              // Lists listen for this event to scroll to the top.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
            className={mergeClasses(
              'flex-1 items-center justify-center active:opacity-60',
              isWide ? 'min-h-11 flex-row gap-2' : 'min-h-[50px] gap-0.5 pb-0.5 pt-1.5',
            )}
          >
            <Icon icon={icon} size={23} color={isSelected ? 'accent' : 'muted-foreground'} />
            <Text
              maxFontSizeMultiplier={1.3}
              className={mergeClasses(
                'font-medium text-[12px] leading-[16px]',
                isSelected ? 'text-accent' : 'text-muted-foreground',
              )}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
