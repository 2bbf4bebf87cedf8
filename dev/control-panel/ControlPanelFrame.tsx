import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, type ReactNode, Suspense, useState } from 'react';
import { Pressable, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { ThemeScope } from '@/components/ui/theme-scope';
import { ControlPanel } from '@/dev/control-panel/ControlPanel';
import type { DevEnvironment } from '@/dev/devEnvironment';

interface ControlPanelFrameProps {
  environment: Promise<DevEnvironment>;
  children: ReactNode;
}

/** Puts the panel's button in a strip below the app, so that the closed panel covers nothing. */
export function ControlPanelFrame({ environment, children }: ControlPanelFrameProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SafeAreaProvider>
      <ThemeScope scheme="dark">
        <View className="flex-1">
          {children}
          <Suspense>{isOpen && <ControlPanel environment={environment} />}</Suspense>
        </View>
        <SafeAreaView edges={['bottom']} className="bg-muted">
          <Pressable
            role="button"
            aria-expanded={isOpen}
            onPress={() => setIsOpen(!isOpen)}
            className="h-7 flex-row items-center justify-center gap-2 active:opacity-60"
          >
            <Icon
              icon={isOpen ? ChevronDown : SlidersHorizontal}
              color="muted-foreground"
              size={14}
            />
            <Text variant="caption">Simulator</Text>
          </Pressable>
        </SafeAreaView>
      </ThemeScope>
    </SafeAreaProvider>
  );
}
