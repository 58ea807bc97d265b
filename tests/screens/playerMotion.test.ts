import { screen } from '@testing-library/react-native';
import { advanceTime, enableAnimation, launchApp, pressControl } from '../support/renderApp';
import { getPlayerArt } from '../support/screenQueries';
import { createTestDevice } from '../support/testDevice';
import { runShortSession, SHORT_ROUTINE } from '../support/userFlows';

const FRAME_MS = 20;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** Returns the current value of `propName` on each SVG shape that Reanimated drives. */
function listAnimatedValues(propName: string) {
  return screen.root
    .findAll((node) => node.props.jestAnimatedProps?.value?.[propName] !== undefined, {
      deep: false,
    })
    .map((node) => node.props.jestAnimatedProps.value[propName]);
}

const getRingOffset = () => listAnimatedValues('strokeDashoffset')[0];
const getPosePaths = () => listAnimatedValues('d');

describe('with animation on', () => {
  const recordCommit = jest.fn();

  beforeEach(async () => {
    const steps = [
      { moveId: 'side-neck-stretch', seconds: 10 },
      { moveId: 'chin-tuck', seconds: 10 },
    ];
    const userData = { routines: [{ ...SHORT_ROUTINE, steps }], settings: { voiceOn: true } };
    enableAnimation();
    await launchApp(createTestDevice(userData), recordCommit);
    await pressControl('Start Short');
    await advanceTime(3000);
    await advanceTime(100);
    recordCommit.mockClear();
  });

  test('a move with every cue makes at most 2 React commits per second', async () => {
    const commitCounts = [];
    for (let second = 0; second < 10; second += 1) {
      // act() merges the updates inside one call, so each frame gets a call of its own.
      for (let timeMs = 0; timeMs < 1000; timeMs += FRAME_MS) await advanceTime(FRAME_MS);
      commitCounts.push(recordCommit.mock.calls.length);
      recordCommit.mockClear();
    }

    expect(screen.getByText('Next up')).toBeOnTheScreen();
    expect(Math.min(...commitCounts)).toBeGreaterThanOrEqual(1);
    expect(Math.max(...commitCounts)).toBeLessThanOrEqual(2);
  });

  describe.each([
    ['ring', getRingOffset],
    ['pose', getPosePaths],
  ])('the %s', (_name, getFrame) => {
    test('moves between commits', async () => {
      const earlierFrame = getFrame();
      await advanceTime(800);

      expect(getFrame()).not.toEqual(earlierFrame);
      expect(recordCommit).not.toHaveBeenCalled();
    });

    test('stops on pause', async () => {
      await pressControl('Pause');
      await advanceTime(100);
      const earlierFrame = getFrame();
      await advanceTime(800);

      expect(getFrame()).toEqual(earlierFrame);
    });
  });
});

describe('under reduced motion', () => {
  beforeEach(() => runShortSession(4100));

  test('the pose is still', () => {
    expect(getPosePaths()).toEqual([]);
  });

  test('the ring moves only once per second', async () => {
    const earlierOffset = getRingOffset();
    await advanceTime(800);
    expect(getRingOffset()).toBe(earlierOffset);

    await advanceTime(100);
    await advanceTime(100);
    expect(getRingOffset()).toBeGreaterThan(earlierOffset);
  });
});

describe('a one-sided move', () => {
  test('is labeled "Left side" with unmirrored art until its midpoint', async () => {
    await runShortSession(25_000);

    expect(screen.getByText('Left side')).toBeOnTheScreen();
    expect(getPlayerArt('side-neck-stretch')).not.toHaveStyle(MIRRORED_STYLE);
  });

  test.each([
    ['Switch sides', 26_000],
    ['Right side', 31_000],
  ])('is labeled "%s" with mirrored art', async (label, elapsedMs) => {
    await runShortSession(elapsedMs);

    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(getPlayerArt('side-neck-stretch')).toHaveStyle(MIRRORED_STYLE);
  });
});
