import type { ReactElement } from 'react';

import { TextPage, type TextSection } from '@/components/settings/pages/TextPage';

const SECTIONS: TextSection[] = [
  {
    heading: 'Using Pacelane',
    paragraphs: [
      'Pacelane is licensed to you under the standard terms of the app store you got it from. Your rows belong to you.',
      'Recording, History, sending, backup and export are free, and stay free.',
    ],
  },
  {
    heading: 'Pacelane Pro',
    paragraphs: [
      'Pro is a monthly or yearly subscription, charged to your app store account at the price shown before you confirm. A free trial becomes a paid subscription when it ends.',
      'It renews automatically unless you cancel at least 24 hours before the end of the trial or the current period. Cancel in your app store’s subscription settings; deleting the app doesn’t cancel it. Your app store handles refunds.',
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

export function TermsScreen(): ReactElement {
  return <TextPage title="Terms" sections={SECTIONS} />;
}
