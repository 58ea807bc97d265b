import { screen, within } from '@testing-library/react-native';
import { getMove, MOVES } from '../../src/data/catalog';
import { scrollThroughList } from '../support/gestures';
import { advanceTime, launchApp, pressAndSettle, pressControl } from '../support/renderApp';
import {
  getButton,
  getCurrentMoveName,
  getHeading,
  getTimer,
  listCheckedLabels,
  queryButton,
} from '../support/screenQueries';
import { openTab } from '../support/userFlows';

const CARD_LABEL_SUFFIX = /, \d+ seconds, \w+$/;

const getMoveName = (cardLabel: string) => cardLabel.replace(CARD_LABEL_SUFFIX, '');

async function toggleChips(...names: string[]) {
  for (const name of names) await pressAndSettle(name, 'checkbox');
}

describe('Library', () => {
  beforeEach(() => openTab('Library'));

  test.each([
    [[], () => true],
    [['Eyes', 'Neck'], ({ bodyParts }) => bodyParts.includes('eyes') || bodyParts.includes('neck')],
    [['Hips', 'Office-friendly'], (move) => move.bodyParts.includes('hips') && move.officeFriendly],
    [['Legs', 'Seated'], (move) => move.bodyParts.includes('legs') && move.position === 'seated'],
    [['Standing'], (move) => move.position === 'standing'],
    [['Floor'], (move) => move.floor],
  ])('the chips %j list their moves in library order', async (chips, isExpected) => {
    await toggleChips(...chips);
    const { labels } = await scrollThroughList(CARD_LABEL_SUFFIX);

    expect(labels.map(getMoveName)).toEqual(MOVES.filter(isExpected).map((move) => move.name));
  });

  test('a second tap deselects a chip', async () => {
    await toggleChips('Eyes', 'Wrists', 'Eyes');

    expect(listCheckedLabels('checkbox')).toEqual(['Wrists']);
  });

  test('"Run these" shows the count and duration of what will run', async () => {
    await toggleChips('Wrists');

    expect(screen.getByLabelText('6 moves: 3 min 20 s')).toBeOnTheScreen();
  });

  test('above the cap, it says "First 15 of 48" and runs 15 moves', async () => {
    expect(screen.getByText('First 15 of 48')).toBeOnTheScreen();

    await pressControl('Run these');
    expect(getHeading('Move 1 of 15')).toBeOnTheScreen();
  });

  test('above the cap, a marker follows the 15th card', async () => {
    await scrollThroughList(CARD_LABEL_SUFFIX, { endIndex: 15 });
    const texts = screen.getAllByText(/^\D+$/).map((element) => element.props.children);
    const markerIndex = texts.indexOf('Session ends here');

    expect([texts[markerIndex - 1], texts[markerIndex + 1]]).toEqual([
      MOVES[14].name,
      MOVES[15].name,
    ]);
  });

  test('a focus session uses the default seconds of its moves', async () => {
    await toggleChips('Hips');
    await pressControl('Run these');
    await advanceTime(3000);

    expect(getCurrentMoveName()).toBe('Seated figure four');
    expect(getTimer()).toHaveTextContent('1:00');
  });

  test('no match shows "No moves for this area" and disables "Run these"', async () => {
    await toggleChips('Wrists', 'Floor');

    expect(getHeading('No moves for this area')).toBeOnTheScreen();
    expect(getButton('Run these')).toBeDisabled();
  });

  test('"Clear filters" deselects every chip', async () => {
    await toggleChips('Wrists', 'Floor');
    await pressAndSettle('Clear filters');

    expect(listCheckedLabels('checkbox')).toEqual([]);
  });

  test('toggling a chip neither remounts nor re-renders the art of cards that stay', async () => {
    // The first card moves to another row, and the second keeps its position.
    const listArtNodes = () =>
      ['Overhead reach', 'Side neck stretch'].flatMap((name) =>
        within(getButton(name))
          .getByTestId(/^art-/, { includeHiddenElements: true })
          .findAll((node) => typeof node.type === 'string'),
      );
    // A render gives a node a new props object, and so does a remount.
    const earlierProps = new Set(listArtNodes().map((node) => node.props));

    await toggleChips('Shoulders');

    const unchangedNodes = listArtNodes().filter((node) => earlierProps.has(node.props));
    expect(queryButton('Seated figure four')).not.toBeOnTheScreen();
    expect(unchangedNodes.length).toBe(earlierProps.size);
  });

  test('a card opens Move Detail with its steps, target area, caution and sides', async () => {
    const { name, steps, targetArea, caution } = getMove('side-neck-stretch');
    await pressAndSettle(name);

    expect(getHeading(name)).toBeOnTheScreen();
    for (const text of [...steps, targetArea, caution, 'Both sides']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});

describe('Focus by body part', () => {
  beforeEach(async () => {
    await launchApp();
    await pressAndSettle('Focus on eyes');
  });

  test('opens the Library with that part selected', () => {
    expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
    expect(listCheckedLabels('checkbox')).toEqual(['Eyes']);
  });

  test('replaces the chips that were selected since', async () => {
    await toggleChips('Floor');
    await pressAndSettle('Home', 'tab');
    await pressAndSettle('Focus on eyes');

    expect(listCheckedLabels('checkbox')).toEqual(['Eyes']);
  });

  test('is not applied again by the Library tab', async () => {
    await toggleChips('Eyes', 'Neck');
    await pressAndSettle('Home', 'tab');
    await pressAndSettle('Library', 'tab');

    expect(listCheckedLabels('checkbox')).toEqual(['Neck']);
  });
});
