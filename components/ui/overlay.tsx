import { type ComponentType, type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { create } from 'zustand';

import { ThemeScope } from '@/components/ui/theme-scope';
import { useTheme } from '@/lib/theme/useTheme';

const FADE_DURATION_MS = 150;

/** The open overlays, topmost last. Screen readers get only that one; Android ignores `aria-modal`. */
const useOverlayStore = create<{ ids: string[] }>(() => ({ ids: [] }));

function registerOverlay(id: string): () => void {
  useOverlayStore.setState(({ ids }) => ({ ids: [...ids, id] }));
  return () =>
    useOverlayStore.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
}

interface OverlayProps {
  /** The portal of the enclosing dialog primitive, which passes that primitive's context on. */
  Portal: ComponentType<{ children: ReactNode }>;
  className: string;
  children: ReactNode;
}

/** The full-window layer of a sheet or dialog. `children` get only the root's contexts and the theme. */
export function Overlay({ Portal, className, children }: OverlayProps): ReactElement {
  const { scheme } = useTheme();
  const id = useId();
  const isCovered = useOverlayStore(({ ids }) => ids.slice(0, -1).includes(id));

  useEffect(() => {
    Keyboard.dismiss();
    return registerOverlay(id);
  }, [id]);

  return (
    <Portal>
      <Animated.View
        aria-hidden={isCovered}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <ThemeScope scheme={scheme} className={className}>
          {children}
        </ThemeScope>
      </Animated.View>
    </Portal>
  );
}

/** Hides `children` from screen readers while an overlay is open. */
export function OverlayBackground({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOverlayStore(({ ids }) => ids.length > 0);
  // Without `collapsable`, each change of `aria-hidden` would move the screens to another native view.
  return (
    <View collapsable={false} aria-hidden={isCovered} className="flex-1">
      {children}
    </View>
  );
}
