import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useState } from 'react';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { TotalBar } from '../components/common/TotalBar';
import { MoveCard } from '../components/library/MoveCard';
import { MoveGrid } from '../components/library/MoveGrid';
import { SessionLimitCard } from '../components/library/SessionLimitCard';
import { MAX_FOCUS_MOVES } from '../constants/limits';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useStartSession } from '../hooks/useStartSession';
import type { BodyPart, Move } from '../types/move';
import type { TabParamList } from '../types/navigation';
import { buildFocusPlan, EMPTY_FILTER, filterMoves } from '../utils/focusSession';
import { formatCount } from '../utils/format';

const LIMIT_MARKER = { id: 'session-limit' };
type GridItem = Move | typeof LIMIT_MARKER;

function Library({ initialBodyParts }: { initialBodyParts: BodyPart[] }): ReactNode {
  const navigation = useAppNavigation();
  const startSession = useStartSession();
  const [filter, setFilter] = useState({ ...EMPTY_FILTER, bodyParts: initialBodyParts });
  const moves = filterMoves(filter);
  const plan = buildFocusPlan(filter);
  const isCapped = moves.length > MAX_FOCUS_MOVES;
  const countLabel = isCapped
    ? `First ${MAX_FOCUS_MOVES} of ${moves.length}`
    : formatCount(moves.length, 'move');
  const items: GridItem[] = [...moves];
  if (isCapped) items.splice(MAX_FOCUS_MOVES, 0, LIMIT_MARKER);

  function renderItem(item: GridItem): ReactElement {
    if (!('name' in item)) return <SessionLimitCard />;
    return (
      <MoveCard
        move={item}
        accessibilityLabel={`${item.name}, ${item.defaultSeconds} seconds, ${item.position}`}
        onPress={() => navigation.navigate('MoveDetail', { moveId: item.id })}
      />
    );
  }

  return (
    <Screen
      hasTabBar
      isFooterRaised
      footer={
        <TotalBar label={countLabel} steps={plan.steps}>
          <Button
            isExpanded
            icon="play"
            label="Run these"
            disabled={moves.length === 0}
            onPress={() => startSession(plan)}
          />
        </TotalBar>
      }
    >
      <MoveGrid
        header={
          <AppText role="heading" preset="display">
            Library
          </AppText>
        }
        filter={filter}
        onFilterChange={setFilter}
        items={items}
        renderItem={renderItem}
      />
    </Screen>
  );
}

/** Each request from Home resets the filter and the scroll position. */
export function LibraryScreen({
  route: { params },
}: BottomTabScreenProps<TabParamList, 'Library'>): ReactNode {
  return <Library key={params?.requestId} initialBodyParts={params ? [params.bodyPart] : []} />;
}
