import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';

export interface TextSection {
  heading: string;
  paragraphs: string[];
}

interface TextPageProps {
  title: string;
  sections: TextSection[];
  /** Shown above the sections. */
  children?: ReactNode;
}

export function TextPage({ title, sections, children }: TextPageProps): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} hasBackButton />}>
      <ScrollContent>
        {children}
        {sections.map(({ heading, paragraphs }) => (
          <Card key={heading} className="gap-2">
            <Text variant="heading">{heading}</Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} variant="description">
                {paragraph}
              </Text>
            ))}
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
