import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';

interface ListSectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of `ListRow`s with a divider between them. */
export function ListSection({ title, footer, children }: ListSectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-1.5">
      {title !== undefined && (
        <Text role="heading" variant="caption" className="font-semibold">
          {title}
        </Text>
      )}
      <Card className="gap-0 py-0">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && <Text variant="caption">{footer}</Text>}
    </View>
  );
}
