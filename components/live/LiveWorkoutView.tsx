import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LiveHeader } from '@/components/live/LiveHeader';
import { LIVE_PAGES } from '@/components/live/livePages';
import { PageIndicator } from '@/components/live/PageIndicator';
import { Pager } from '@/components/live/Pager';
import { StopButton } from '@/components/live/StopButton';
import { useLiveLayout } from '@/components/live/useLiveLayout';
import { ProPageGuard } from '@/components/live-pro/ProPageGuard';
import { useSettingsStore, useUpdateSettings } from '@/stores/settingsStore';

const PAGE_TITLES = LIVE_PAGES.map(({ title }) => title);

function renderPage(index: number): ReactElement {
  const { Page, lockedText } = LIVE_PAGES[index];
  if (lockedText === undefined) return <Page />;
  return (
    <ProPageGuard {...lockedText}>
      <Page />
    </ProPageGuard>
  );
}

/** The pages, with the header and footer laid over them. */
export function LiveWorkoutView(): ReactElement {
  const { margins, panelWidth } = useLiveLayout();
  const updateSettings = useUpdateSettings();
  const pageId = useSettingsStore((settings) => settings.lastLivePageId);
  const pageIndex = Math.max(
    0,
    LIVE_PAGES.findIndex(({ id }) => id === pageId),
  );
  const headerExtent = LIVE_PAGES[pageIndex].isFullBleed
    ? { width: panelWidth }
    : { left: margins.left };

  function selectPage(index: number): void {
    updateSettings({ lastLivePageId: LIVE_PAGES[index].id });
  }

  return (
    <>
      <View
        className="absolute z-10"
        style={{ top: margins.top, right: margins.right, ...headerExtent }}
      >
        <LiveHeader />
      </View>
      <Pager
        pageCount={LIVE_PAGES.length}
        selectedIndex={pageIndex}
        onSelect={selectPage}
        renderPage={renderPage}
      />
      <View
        className="absolute flex-row items-center gap-3"
        style={{ bottom: margins.bottom, right: margins.right, width: panelWidth }}
      >
        <PageIndicator titles={PAGE_TITLES} selectedIndex={pageIndex} onSelect={selectPage} />
        <StopButton />
      </View>
    </>
  );
}
