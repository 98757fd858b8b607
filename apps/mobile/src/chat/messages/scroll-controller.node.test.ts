import { createStore } from '../../state/store';
import { HIGHLIGHT_MARGIN, ScrollController } from './scroll-controller';

const VIEWPORT_HEIGHT = 500;
const END_OFFSET = 1500;
const MESSAGE = { createdAtMs: 5000 };

jest.useFakeTimers();

function createController({ messageWindow = {}, initialTarget } = {}) {
  const history = { messageWindow: createStore(messageWindow), highlightedAtMs: createStore(null) };
  const controller = new ScrollController(history, initialTarget);
  const scrollToEnd = jest.fn();
  const scrollToOffset = jest.fn();
  controller.listRef.current = {
    props: { data: [{ message: MESSAGE }] },
    scrollToEnd,
    scrollToOffset,
    computeVisibleIndices: () => ({ startIndex: 30, endIndex: 40 }),
    getLayout: () => ({ y: 400 }),
    getFirstItemOffset: () => 0,
    getChildContainerDimensions: () => ({ height: END_OFFSET + VIEWPORT_HEIGHT }),
    getWindowSize: () => ({ height: VIEWPORT_HEIGHT }),
  };

  function scrollTo(offset, { endOffset = END_OFFSET } = {}) {
    controller.handleScroll({
      nativeEvent: {
        contentOffset: { y: offset },
        contentSize: { height: endOffset + VIEWPORT_HEIGHT },
        layoutMeasurement: { height: VIEWPORT_HEIGHT },
      },
    });
  }

  function setLayout({ messageY, endOffset }) {
    Object.assign(controller.listRef.current, {
      getLayout: () => ({ y: messageY }),
      getChildContainerDimensions: () => ({ height: endOffset + VIEWPORT_HEIGHT }),
    });
    controller.handleResize();
  }

  return { controller, scrollTo, setLayout, scrollToEnd, scrollToOffset };
}

it.each([
  ['animates from the end', [END_OFFSET], [[{ animated: true }]]],
  ['skips the animation from near the end', [END_OFFSET, END_OFFSET - 40], [[{ animated: false }]]],
  ['does not scroll after the user has scrolled back', [END_OFFSET, END_OFFSET - 200], []],
])('on a resize, %s', (_title, offsets, expectedCalls) => {
  const { controller, scrollTo, scrollToEnd } = createController();
  for (const offset of offsets) scrollTo(offset);

  controller.handleResize();

  expect(scrollToEnd.mock.calls).toEqual(expectedCalls);
});

it('stays pinned when a layout change lowers the offset', () => {
  const { controller, scrollTo } = createController();
  scrollTo(END_OFFSET);

  scrollTo(0, { endOffset: 300 });

  expect(controller.isScrolledBack.getValue()).toBe(false);
});

it('returns to the end once the rows fit the screen', () => {
  const { controller, scrollTo, scrollToEnd } = createController();
  scrollTo(0);
  controller.listRef.current.getChildContainerDimensions = () => ({ height: VIEWPORT_HEIGHT });

  controller.handleResize();

  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

it('detects a scroll back by less than the height of the open keyboard', () => {
  const { controller, scrollTo, scrollToEnd } = createController();
  controller.scrollViewProps.onContentInsetChange({ bottom: 300 });
  scrollTo(END_OFFSET + 300);
  scrollTo(END_OFFSET + 100);

  controller.handleResize();

  expect(scrollToEnd).not.toHaveBeenCalled();
});

it('does not scroll past a newer page that loads', () => {
  const { controller, scrollTo, scrollToEnd } = createController({
    messageWindow: { endSortKey: 4 },
  });
  scrollTo(END_OFFSET);

  controller.handleResize();

  expect(scrollToEnd).not.toHaveBeenCalled();
});

describe('a list that opens at a message', () => {
  /** The estimated heights put the message on the last screen. */
  function openNearEnd() {
    const result = createController({ initialTarget: { ...MESSAGE, margin: 0 } });
    result.setLayout({ messageY: 1600, endOffset: 1500 });
    result.controller.handleLoad();
    return result;
  }

  it('is pinned when the message is on the last screen', () => {
    const { controller } = openNearEnd();

    expect(controller.history.isAtEnd).toBe(true);
  });

  it('stays at the message when later rows are taller than estimated', () => {
    const { setLayout, scrollToOffset } = openNearEnd();

    setLayout({ messageY: 1600, endOffset: 2000 });

    expect(scrollToOffset).toHaveBeenLastCalledWith({ offset: 1600, animated: false });
  });
});

describe('a jump to a loaded message', () => {
  it('follows the message when an older page loads', async () => {
    const { controller, setLayout, scrollToOffset } = createController();
    await controller.showMessage(MESSAGE);

    setLayout({ messageY: 2400, endOffset: 3500 });

    const expectedOffset = 2400 - HIGHLIGHT_MARGIN;
    expect(scrollToOffset).toHaveBeenLastCalledWith({ offset: expectedOffset, animated: false });
  });

  it('is not pinned by a late scroll event from the end', async () => {
    const { controller, scrollTo } = createController();
    await controller.showMessage(MESSAGE);

    scrollTo(END_OFFSET);

    expect(controller.isScrolledBack.getValue()).toBe(true);
  });

  it.each([
    ['after its timeout', () => jest.runOnlyPendingTimers()],
    ['on Jump to latest', controller => controller.showLatestMessage()],
  ])('stops following the message %s', async (_title, endJump) => {
    const { controller, setLayout, scrollToOffset } = createController();
    await controller.showMessage(MESSAGE);
    endJump(controller);

    setLayout({ messageY: 2400, endOffset: 3500 });

    expect(scrollToOffset).toHaveBeenCalledTimes(1);
  });
});
