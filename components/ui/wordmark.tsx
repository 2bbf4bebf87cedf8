import type { ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';

import { Logo } from '@/components/ui/logo';

export function Wordmark(): ReactElement {
  return (
    <View accessible role="heading" aria-label="Pacelane" className="flex-row items-center">
      {/* The padding keeps Android from clipping the last italic letter. */}
      <NativeText allowFontScaling={false} className="px-1 font-wordmark text-[27px] text-accent">
        PACELANE
      </NativeText>
      <Logo size={22} />
    </View>
  );
}
