import type { ReactElement } from 'react';

import { TextPage, type TextSection } from '@/components/settings/pages/TextPage';
import { useStoreName } from '@/lib/hooks/useStoreName';

function buildSections(storeName: string): TextSection[] {
  return [
    {
      heading: 'Using Pacelane',
      paragraphs: [
        `Pacelane is licensed to you under the standard terms of ${storeName}. Your rows belong to you.`,
        'Recording, History, sending, backup, import and export are free, and stay free.',
      ],
    },
    {
      heading: 'Pacelane Pro',
      paragraphs: [
        `Pro is a monthly or yearly subscription, charged by ${storeName} at the price shown before you confirm. A free trial becomes a paid subscription when it ends.`,
        `It renews automatically until you cancel in ${storeName}, which also handles refunds. To avoid the next charge, cancel at least 24 hours before the trial or the current period ends. Deleting the app doesn’t cancel it.`,
        'When Pro ends, its pages lock and every row stays.',
      ],
    },
    {
      heading: 'Your health',
      paragraphs: [
        'Pacelane is not a medical device. Heart rate, zones and pace bands are guides to training, not medical advice. Stop rowing if you feel unwell.',
      ],
    },
    {
      heading: 'Other services',
      paragraphs: [
        'The apps you connect have their own terms, and may change or stop working with Pacelane. As far as the law allows, Pacelane comes without warranty. Your legal rights as a consumer are not affected.',
      ],
    },
  ];
}

export function TermsScreen(): ReactElement {
  const storeName = useStoreName();
  return <TextPage title="Terms" sections={buildSections(storeName)} />;
}
