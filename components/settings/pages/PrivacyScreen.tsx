import type { ReactElement } from 'react';

import { TextPage, type TextSection } from '@/components/settings/pages/TextPage';
import { useRuntime } from '@/lib/hooks/useRuntime';
import type { DeviceInfo } from '@/types/services';

const PLATFORM_PARAGRAPHS = {
  ios: {
    health:
      'Apple Health gets each row’s time, distance, energy and heart rate. Pacelane reads workouts only to avoid saving one twice, heart rate for the same reason and to complete restored rows, and your weight only when you ask it to.',
    backup: 'Your iCloud backup gets one file for each row, without heart rate.',
  },
  android: {
    health:
      'Health Connect gets each row’s time, distance, energy and heart rate. The only thing Pacelane reads from it is your weight, and only when you ask it to.',
    backup:
      'Your Google Drive backup gets one file for each row, heart rate included. Pacelane can’t see anything else in your Drive.',
  },
};

function buildSections(platform: DeviceInfo['platform']): TextSection[] {
  const { health, backup } = PLATFORM_PARAGRAPHS[platform];
  return [
    {
      heading: 'We collect nothing',
      paragraphs: [
        'Pacelane has no account, no server, no adverts and no analytics. We never see your rows, your heart rate or who you are.',
      ],
    },
    {
      heading: 'What stays on this device',
      paragraphs: [
        'Your rows, notes and settings, including your age and weight. Sign-ins to the apps you connect are kept in the system’s secure storage.',
        'Bluetooth is used to talk to your monitor and never to find out where you are.',
      ],
    },
    {
      heading: 'What you can choose to send',
      paragraphs: [
        'Nothing is sent until you connect an app in Apps & Devices. Rows then go straight to your own account there, and that service’s privacy policy applies.',
        'The Concept2 Logbook and Strava get each row with its splits, strokes, heart rate and note. The Logbook also gets your weight class, but not your weight.',
        health,
        backup,
        'An exported row or a monitor log goes only where you share it. Both can include heart rate.',
      ],
    },
    {
      heading: 'Payments',
      paragraphs: [
        'Your app store handles Pacelane Pro. The app learns whether you are subscribed, and never your payment details.',
      ],
    },
    {
      heading: 'Deleting your data',
      paragraphs: [
        'Deleting a row removes it from this device and your backup and, if you choose, from the Logbook. Other copies are yours to delete in their own apps.',
        'Disconnect your apps and uninstall Pacelane to remove everything else from this device.',
      ],
    },
  ];
}

export function PrivacyScreen(): ReactElement {
  const { platform } = useRuntime().services.device;
  return <TextPage title="Privacy" sections={buildSections(platform)} />;
}
