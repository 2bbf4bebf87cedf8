import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { LiveNotice } from '@/components/live/LiveNotice';
import {
  COLUMN_GAP,
  FOOTER_HEIGHT,
  HEADER_HEIGHT,
  useLiveLayout,
} from '@/components/live/useLiveLayout';
import { mergeClasses } from '@/lib/theme/mergeClasses';
import { GUTTER } from '@/lib/theme/tokens';

interface LivePageLayoutProps {
  /** Stat rows: below the main area in portrait, on its right in landscape. */
  panel: ReactNode;
  /** Extends the main area to the window's sides and, in landscape, to its top and bottom. */
  isFullBleed?: boolean;
  /** The main area. */
  children: ReactNode;
}

/** Fills the window and leaves room for the header and footer, which do not move with the pages. */
export function LivePageLayout({
  panel,
  isFullBleed = false,
  children,
}: LivePageLayoutProps): ReactElement {
  const { isLandscape, margins, panelWidth } = useLiveLayout();
  const headerBottom = margins.top + HEADER_HEIGHT;
  const sideMargins = { marginLeft: margins.left, marginRight: isLandscape ? 0 : margins.right };
  const isFullHeight = isFullBleed && isLandscape;

  return (
    <View className={mergeClasses('flex-1', isLandscape && 'flex-row')}>
      <View
        className="flex-1"
        style={
          isFullHeight
            ? undefined
            : { marginTop: headerBottom, marginBottom: isLandscape ? margins.bottom : 0 }
        }
      >
        <View
          className="z-10"
          style={
            isFullHeight
              ? {
                  position: 'absolute',
                  top: margins.top + GUTTER,
                  left: margins.left,
                  right: GUTTER,
                }
              : sideMargins
          }
        >
          <LiveNotice />
        </View>
        <View className="flex-1" style={isFullBleed ? undefined : sideMargins}>
          {children}
        </View>
      </View>
      <View
        className="justify-center"
        style={{
          width: panelWidth,
          marginTop: isLandscape ? headerBottom : 0,
          marginBottom: margins.bottom + FOOTER_HEIGHT,
          marginLeft: isLandscape ? COLUMN_GAP : margins.left,
          marginRight: margins.right,
        }}
      >
        {panel}
      </View>
    </View>
  );
}
