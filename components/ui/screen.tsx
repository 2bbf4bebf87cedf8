import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  /** A `ScreenHeader`. Without one, the content starts below the status bar. */
  header?: ReactNode;
  children: ReactNode;
}

/** The background and the top and side insets. The tab bar or `ScrollContent` adds the bottom inset. */
export function Screen({ header, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      {header}
      <View
        className="flex-1"
        style={{
          paddingTop: header ? 0 : insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        {children}
      </View>
    </View>
  );
}
