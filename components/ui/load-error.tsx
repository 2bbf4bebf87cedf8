import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

interface LoadErrorProps {
  title: string;
  message?: string;
  onRetry: () => void;
}

export function LoadError({
  title,
  message = 'Your saved rows are safe.',
  onRetry,
}: LoadErrorProps): ReactElement {
  return (
    <EmptyState icon={TriangleAlert} title={title} message={message}>
      <Button label="Try again" onPress={() => onRetry()} />
    </EmptyState>
  );
}
