import type { ReactNode } from 'react';
import { getMove } from '../../data/catalog';
import type { PlayerState } from '../../types/player';
import { Badge, BadgeRow } from '../common/Badge';

/** Names each step of a session, checked when it was completed. */
export function StepOutcomes({ player }: { player: PlayerState }): ReactNode {
  return (
    <BadgeRow>
      {player.steps.map((step, index) => {
        const { name } = getMove(step.moveId);
        const isCompleted = player.outcomes[index] === 'completed';
        return (
          <Badge
            key={index}
            label={name}
            accessibilityLabel={`${name}, ${isCompleted ? 'done' : 'not done'}`}
            icon={isCompleted ? 'checkmark' : 'remove'}
            preset="captionStrong"
            color={isCompleted ? 'primary' : 'onSurfaceVariant'}
            background={isCompleted ? 'tintGreen' : 'surfaceVariant'}
          />
        );
      })}
    </BadgeRow>
  );
}
