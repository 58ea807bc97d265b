import type { ReactNode } from 'react';
import { getMove } from '../../data/catalog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { selectCustomRoutines } from '../../state/slices/routines';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { MoveThumbnail } from '../common/MoveThumbnail';
import { SectionHeading } from '../common/SectionHeading';
import { Touchable } from '../common/Touchable';
import { RoutineCard } from '../routine/RoutineCard';

const MAX_VISIBLE_ROUTINES = 4;

export function MyRoutinesSection(): ReactNode {
  const navigation = useAppNavigation();
  const routines = useAppSelector(selectCustomRoutines);
  const openBuilder = (): void => navigation.navigate('Builder');

  if (routines.length === 0) {
    return (
      <>
        <SectionHeading title="My routines" />
        <Card>
          <Touchable accessibilityLabel="Build your first routine" onPress={openBuilder}>
            <ListRow
              leading={<MoveThumbnail move={getMove('overhead-reach')} size={64} />}
              title="Build your first routine"
              description="Your moves, at your pace."
              trailing={<Icon name="add-circle" color="primary" size={32} />}
            />
          </Touchable>
        </Card>
      </>
    );
  }

  return (
    <>
      <SectionHeading
        title="My routines"
        action={
          <Button
            variant="text"
            icon="add"
            label="New"
            accessibilityLabel="New routine"
            onPress={openBuilder}
          />
        }
      />
      {routines.slice(0, MAX_VISIBLE_ROUTINES).map((routine) => (
        <RoutineCard key={routine.id} routine={routine} />
      ))}
      {routines.length > MAX_VISIBLE_ROUTINES && (
        <Button
          variant="tonal"
          label={`See all ${routines.length} routines`}
          onPress={() => navigation.navigate('MyRoutines')}
        />
      )}
    </>
  );
}
