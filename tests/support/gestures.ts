import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureDetector, PanGestureHandler, State } from 'react-native-gesture-handler';
// Jest maps the package to its src/, and the test utilities must come from the same copy.
import { fireGestureHandler } from 'react-native-gesture-handler/src/jestUtils';
import { advanceTime, IS_IOS, pressHardwareBack, SETTLE_MS } from './renderApp';
import { listLabels } from './screenQueries';

// Jest has no layout engine, so these gestures report the sizes that a phone would measure.
const VIEWPORT = { width: 390, height: 700 };
const ROW_HEIGHT = 120;

function reportLayout(element, y: number, height: number) {
  fireEvent(element, 'layout', {
    nativeEvent: { layout: { x: 0, y, width: VIEWPORT.width, height } },
  });
}

function findLayoutView(element) {
  return element.findAll((node) => typeof node.type === 'string' && node.props.onLayout, {
    deep: false,
  })[0];
}

function scrollToOffset(list, y: number) {
  const scrollView = findLayoutView(list);
  const contentSize = { width: VIEWPORT.width, height: list.props.data.length * ROW_HEIGHT };
  reportLayout(scrollView, 0, VIEWPORT.height);
  fireEvent(scrollView, 'contentSizeChange', contentSize.width, contentSize.height);

  const isMeasuredCell = (node) => !list.props.getItemLayout && node.props.item !== undefined;
  for (const cell of list.findAll(isMeasuredCell, { deep: false })) {
    const cellY = cell.props.index * ROW_HEIGHT;
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementation((_container, onSuccess) =>
        onSuccess(0, cellY, VIEWPORT.width, ROW_HEIGHT),
      );
    reportLayout(findLayoutView(cell), cellY, ROW_HEIGHT);
  }
  fireEvent.scroll(scrollView, {
    nativeEvent: { contentOffset: { x: 0, y }, contentSize, layoutMeasurement: VIEWPORT },
  });
}

/**
 * Scrolls the newest list from `startIndex` to `endIndex`. Returns the distinct labels that
 * matched `labelPattern`, in order of appearance, and the most that were mounted at once.
 */
export async function scrollThroughList(
  labelPattern: RegExp,
  { startIndex = 0, endIndex = Infinity } = {},
) {
  const list = screen.UNSAFE_getAllByType(FlatList).at(-1);
  const endY = Math.min(endIndex, list.props.data.length) * ROW_HEIGHT;
  const labelsByOffset = [];
  for (let y = startIndex * ROW_HEIGHT; y < endY; y += VIEWPORT.height) {
    scrollToOffset(list, y);
    await advanceTime(SETTLE_MS);
    labelsByOffset.push(listLabels(labelPattern));
  }
  return {
    labels: [...new Set(labelsByOffset.flat())],
    maxMountedCount: Math.max(...labelsByOffset.map((labels) => labels.length)),
  };
}

export async function dragLastRowToTop() {
  const list = screen.UNSAFE_getByType(DraggableFlatList);
  const detector = list.findByType(GestureDetector);
  const handles = screen.getAllByTestId('drag-handle', { includeHiddenElements: true });
  const translationY = -(handles.length - 1) * ROW_HEIGHT;
  reportLayout(findLayoutView(detector), 0, VIEWPORT.height);
  scrollToOffset(list.findByType(FlatList), 0);

  fireEvent(handles.at(-1), 'pressIn');
  await advanceTime(SETTLE_MS);
  await act(async () =>
    fireGestureHandler(detector.props.gesture, [
      { state: State.ACTIVE, translationY },
      { state: State.END, translationY },
    ]),
  );
  await advanceTime(2 * SETTLE_MS);
}

function swipeBack() {
  const handler = screen.UNSAFE_getAllByType(PanGestureHandler).at(-1);
  if (!handler.props.enabled) throw new Error('The top screen has gestureEnabled: false');
  for (const state of [State.BEGAN, State.ACTIVE, State.END]) {
    const nativeEvent = { state, translationX: VIEWPORT.width, velocityX: 0 };
    fireEvent(handler, 'handlerStateChange', { nativeEvent });
  }
}

export const SYSTEM_BACK_NAME = IS_IOS ? 'the iOS back gesture' : 'Android back';

export async function performSystemBack() {
  if (IS_IOS) swipeBack();
  else await pressHardwareBack();
  await advanceTime(2 * SETTLE_MS);
}
