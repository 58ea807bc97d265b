import type { ReactNode } from 'react';
import type { Session } from '../../types/session';
import { formatClockDuration } from '../../utils/format';
import { StatTiles } from '../common/StatTiles';

export function SessionStats({ session }: { session: Session }): ReactNode {
  const duration = formatClockDuration(session.activeSeconds);
  const progress = `${session.completedSteps}/${session.plannedSteps}`;
  const skipCount = String(session.skippedSteps);
  return (
    <StatTiles
      stats={[
        { icon: 'time', color: 'primary', value: duration, label: 'Duration' },
        { icon: 'checkmark-circle', color: 'primary', value: progress, label: 'Completed' },
        {
          icon: 'play-skip-forward',
          color: 'onSurfaceVariant',
          value: skipCount,
          label: 'Skipped',
        },
      ]}
    />
  );
}
