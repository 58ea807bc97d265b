import { act, isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Path } from 'react-native-svg';
import { AnimatedPoseArt } from '../../../src/components/art/AnimatedPoseArt';
import { PoseArt } from '../../../src/components/art/PoseArt';
import { ART_COLORS_BY_SCHEME } from '../../../src/constants/artColors';
import { AccessibilityContext } from '../../../src/context/AccessibilityContext';
import { ThemeContext } from '../../../src/context/ThemeContext';
import { getArtAnimation, getStillPaths } from '../../../src/utils/art/artCache';
import { getPathGeometry } from '../../../src/utils/art/paths';

const MOVEMENT = 'ankle-point-and-flex';
const HOLD = 'side-neck-stretch';

function createArt({
  artAsset = MOVEMENT,
  isPlaying = true,
  isMirrored = false,
  isReducedMotion = false,
} = {}) {
  return (
    <AccessibilityContext value={{ isReducedMotion, isScreenReaderEnabled: false }}>
      <AnimatedPoseArt
        artAsset={artAsset}
        size={240}
        isPlaying={isPlaying}
        isMirrored={isMirrored}
      />
    </AccessibilityContext>
  );
}

/** Returns the data of each path. Under Jest, Reanimated writes its updates to jestAnimatedProps. */
function getVisibleFrame(): string[] {
  return screen
    .UNSAFE_queryAllByType(Path)
    .map(({ props }) => props.jestAnimatedProps?.value.d ?? props.d);
}

function getStillFrame(artAsset: string): string[] {
  return getStillPaths(artAsset).map((path) => path.geometry.d);
}

function getStartFrame(artAsset: string) {
  return getArtAnimation(artAsset)?.tracks.map((track) => getPathGeometry(track, 0).d);
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('PoseArt', () => {
  test('draws the still frame', () => {
    render(<PoseArt artAsset={HOLD} size={52} />);
    expect(getVisibleFrame()).toEqual(getStillFrame(HOLD));
  });

  test('is hidden from screen readers', () => {
    render(<PoseArt artAsset={HOLD} size={52} />);
    const art = screen.getByTestId(`art-${HOLD}`, { includeHiddenElements: true });
    expect(isHiddenFromAccessibility(art)).toBe(true);
  });

  test('takes its colors from the theme', () => {
    render(
      <ThemeContext value="dark">
        <PoseArt artAsset={HOLD} size={52} />
      </ThemeContext>,
    );
    expect(screen.UNSAFE_queryAllByProps({ fill: ART_COLORS_BY_SCHEME.dark.hair })).not.toEqual([]);
  });

  test('draws nothing for an unknown asset', () => {
    render(<PoseArt artAsset="unknown" size={52} />);
    expect(getVisibleFrame()).toEqual([]);
  });
});

describe('AnimatedPoseArt', () => {
  test.each([MOVEMENT, HOLD])('%s shows the still frame until it first plays', (artAsset) => {
    render(createArt({ artAsset, isPlaying: false }));
    advanceTime(1000);
    expect(getVisibleFrame()).toEqual(getStillFrame(artAsset));
  });

  test('a movement is still moving in its second repetition', () => {
    render(createArt());
    advanceTime(3400);
    const earlierFrame = getVisibleFrame();
    advanceTime(500);
    expect(getVisibleFrame()).not.toEqual(earlierFrame);
  });

  test('a hold that mounts playing begins in the starting position', () => {
    render(createArt({ artAsset: HOLD }));
    expect(getVisibleFrame()).toEqual(getStartFrame(HOLD));
  });

  test('a hold stays in the pose', () => {
    render(createArt({ artAsset: HOLD }));
    advanceTime(4000);
    expect(getVisibleFrame()).toEqual(getStillFrame(HOLD));
  });

  test('pausing freezes the current frame', () => {
    render(createArt());
    advanceTime(500);
    screen.rerender(createArt({ isPlaying: false }));
    advanceTime(50);
    const pausedFrame = getVisibleFrame();
    advanceTime(1000);
    expect(getVisibleFrame()).toEqual(pausedFrame);
    expect(pausedFrame).not.toEqual(getStillFrame(MOVEMENT));
  });

  test('resuming continues from the paused frame', () => {
    // The hold takes 2400 ms, so it completes only if both 1300 ms intervals count.
    render(createArt({ artAsset: HOLD }));
    advanceTime(1300);
    screen.rerender(createArt({ artAsset: HOLD, isPlaying: false }));
    advanceTime(5000);
    screen.rerender(createArt({ artAsset: HOLD }));
    advanceTime(1300);
    expect(getVisibleFrame()).toEqual(getStillFrame(HOLD));
  });

  test('isMirrored flips the art horizontally', () => {
    render(createArt({ artAsset: HOLD, isMirrored: true }));
    const art = screen.getByTestId(`art-${HOLD}`, { includeHiddenElements: true });
    expect(art).toHaveStyle({ transform: [{ scaleX: -1 }] });
  });

  test('a hold eases in again on the second side', () => {
    render(createArt({ artAsset: HOLD }));
    advanceTime(4000);
    screen.rerender(createArt({ artAsset: HOLD, isMirrored: true }));
    advanceTime(500);
    expect(getVisibleFrame()).not.toEqual(getStillFrame(HOLD));
    advanceTime(3000);
    expect(getVisibleFrame()).toEqual(getStillFrame(HOLD));
  });

  test('reduced motion shows the still frame while playing', () => {
    render(createArt({ isReducedMotion: true }));
    advanceTime(1000);
    expect(getVisibleFrame()).toEqual(getStillFrame(MOVEMENT));
  });

  test('playing causes no React commits', () => {
    const onRender = jest.fn();
    render(
      <Profiler id="art" onRender={onRender}>
        {createArt()}
      </Profiler>,
    );
    onRender.mockClear();
    advanceTime(2000);
    expect(getVisibleFrame()).not.toEqual(getStartFrame(MOVEMENT));
    expect(onRender).not.toHaveBeenCalled();
  });
});
