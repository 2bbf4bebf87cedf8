import type { ReactElement } from 'react';

import { TextPage, type TextSection } from '@/components/settings/pages/TextPage';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useStoreName } from '@/lib/hooks/useStoreName';
import type { DeviceInfo } from '@/types/services';

const PLATFORM_PARAGRAPHS = {
  ios: {
    systemBackup:
      'If you back up this whole device to iCloud or a computer, that backup includes your rows and settings, heart rate too.',
    bluetooth: 'Bluetooth is used to talk to your monitor, never to find out where you are.',
    health: 'Apple Health gets each row’s time, distance, energy and heart rate.',
    healthReads:
      'From Apple Health: workouts and heart rate, so that nothing is saved there twice and restored rows get their heart rate back. Your weight is read only when you ask.',
    backup: 'Your iCloud backup gets one file for each row, with its note but without heart rate.',
    backupReads: 'From iCloud: only Pacelane’s own files.',
  },
  android: {
    systemBackup:
      'They are left out of Android’s own cloud backup. A direct transfer to a new device can carry your rows and settings, but not your sign-ins.',
    bluetooth:
      'Bluetooth is used to talk to your monitor. Android 11 and earlier ask for location access before any Bluetooth search, but Pacelane never finds out where you are.',
    health: 'Health Connect gets each row’s time, distance, energy and heart rate.',
    healthReads: 'From Health Connect: your weight, and only when you ask.',
    backup: 'Your Google Drive backup gets one file for each row, with its note and heart rate.',
    backupReads:
      'From Google: your basic profile, of which only the email address is used, and Pacelane’s own files. It can’t see anything else in your Drive.',
  },
};

function buildSections(platform: DeviceInfo['platform'], storeName: string): TextSection[] {
  const { systemBackup, bluetooth, health, healthReads, backup, backupReads } =
    PLATFORM_PARAGRAPHS[platform];
  return [
    {
      heading: 'We collect nothing',
      paragraphs: [
        'Pacelane has no account, no server, no adverts and no analytics. We never see your rows, your heart rate or who you are.',
      ],
    },
    {
      heading: 'What is kept on this device',
      paragraphs: [
        'Your rows, notes and settings, including your age and weight. Sign-ins to the apps you connect are kept in the system’s secure storage.',
        systemBackup,
      ],
    },
    {
      heading: 'What you can choose to send',
      paragraphs: [
        'Pacelane sends no row until you connect an app. Rows then go straight to your own account there, and that service’s privacy policy applies.',
        'The Concept2 Logbook and Strava get each row with its splits, strokes, heart rate and note. The Logbook also gets your time zone and weight class, but not your weight.',
        health,
        backup,
        'An exported row or a monitor log goes only where you share it. Both can include heart rate.',
      ],
    },
    {
      heading: 'What Pacelane reads',
      paragraphs: [
        'From the Logbook: your username, your gender for the weight class, and your results, to import them and to avoid sending one twice. From Strava: your name.',
        healthReads,
        backupReads,
        'From your watch, if you turn it on: your heart rate. The watch gets your split, distance and time in return.',
        bluetooth,
      ],
    },
    {
      heading: 'Payments',
      paragraphs: [
        `You pay for Pacelane Pro through ${storeName}. The app learns whether you are subscribed, and never your payment details.`,
      ],
    },
    {
      heading: 'Deleting your data',
      paragraphs: [
        'Deleting a row removes it from this device, from a connected backup and, if you choose, from the Logbook. Other copies are yours to delete in their own apps. Its date, distance and time are remembered here, so that an import doesn’t bring it back.',
        'Disconnect your apps and uninstall Pacelane to remove everything else from this device.',
      ],
    },
  ];
}

export function PrivacyScreen(): ReactElement {
  const { platform } = useRuntime().services.device;
  const storeName = useStoreName();
  return <TextPage title="Privacy" sections={buildSections(platform, storeName)} />;
}
