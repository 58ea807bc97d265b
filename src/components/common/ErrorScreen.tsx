import type { ReactNode } from 'react';
import { Button } from './Button';
import { Screen, ScrollContent } from './Screen';
import { StatusMessage } from './StatusMessage';

export function ErrorScreen({
  title,
  onRetry,
}: {
  title: string;
  onRetry: () => unknown;
}): ReactNode {
  return (
    <Screen>
      <ScrollContent>
        <StatusMessage moveId="shoulder-shrugs" title={title} description="Nothing was erased.">
          <Button label="Retry" icon="refresh" onPress={onRetry} />
        </StatusMessage>
      </ScrollContent>
    </Screen>
  );
}
