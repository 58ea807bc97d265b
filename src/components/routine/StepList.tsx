import { Fragment, type ReactNode } from 'react';
import { findMove } from '../../data/catalog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RoutineStep } from '../../types/routine';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';
import { StepThumbnail, UNKNOWN_MOVE_NAME } from './StepThumbnail';

function StepRow({ step: { moveId, seconds } }: { step: RoutineStep }): ReactNode {
  const navigation = useAppNavigation();
  const move = findMove(moveId);
  const thumbnail = <StepThumbnail move={move} />;
  if (!move) {
    return (
      <ListRow leading={thumbnail} title={UNKNOWN_MOVE_NAME} description="Left out of sessions" />
    );
  }

  return (
    <Touchable
      accessibilityLabel={`${move.name}, ${seconds} seconds`}
      onPress={() => navigation.navigate('MoveDetail', { moveId })}
    >
      <ListRow
        leading={thumbnail}
        title={move.name}
        description={move.sideMode === 'sequential' ? `${seconds} s · Both sides` : `${seconds} s`}
        trailing={<Icon name="chevron-forward" color="onSurfaceVariant" size={18} />}
      />
    </Touchable>
  );
}

export function StepList({ steps }: { steps: RoutineStep[] }): ReactNode {
  return (
    <Card>
      {steps.map((step, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider inset={76} />}
          <StepRow step={step} />
        </Fragment>
      ))}
    </Card>
  );
}
