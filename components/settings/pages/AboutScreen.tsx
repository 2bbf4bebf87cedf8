import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextPage, type TextSection } from '@/components/settings/pages/TextPage';
import { Text } from '@/components/ui/text';
import { Wordmark } from '@/components/ui/wordmark';
import { useRuntime } from '@/lib/hooks/useRuntime';

const SECTIONS: TextSection[] = [
  {
    heading: 'Made for the PM5',
    paragraphs: [
      'Pacelane shows your split as you row a Concept2 rowing machine, and saves every row on this device before sending it anywhere.',
    ],
  },
  {
    heading: 'If a row looks wrong',
    paragraphs: [
      'Before you close the app, choose Share monitor log in Settings, and send the file to the support contact on Pacelane’s store page. It holds what the monitor and the app said to each other.',
    ],
  },
  {
    heading: 'Credits',
    paragraphs: [
      'The Inter and Barlow Condensed typefaces are used under the SIL Open Font License, and Lucide’s icons under the ISC License.',
      'Concept2 and PM5 are trademarks of Concept2, Inc., and Strava of Strava, Inc. Pacelane is independent of both.',
    ],
  },
];

export function AboutScreen(): ReactElement {
  const { appVersion } = useRuntime().services.device;
  return (
    <TextPage title="About" sections={SECTIONS}>
      <View className="items-center gap-1 py-6">
        <Wordmark />
        <Text variant="caption">Version {appVersion}</Text>
      </View>
    </TextPage>
  );
}
