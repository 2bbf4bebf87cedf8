import type { ReactElement, ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

const PANEL_STYLE = { flex: 1 };

/** The content beneath `TopTabs`. It fades in each time its `key` changes. */
export function TabPanel({ children }: { children: ReactNode }): ReactElement {
  return (
    <Animated.View entering={FadeIn.duration(150)} style={PANEL_STYLE}>
      {children}
    </Animated.View>
  );
}
