import { createStore } from '../../state/store';
import { ScrollController } from './scroll-controller';

const VIEWPORT_HEIGHT = 500;
const END_OFFSET = 1500;

function createController(messageWindow = {}) {
  const controller = new ScrollController({ messageWindow: createStore(messageWindow) }, false);
  const scrollToEnd = jest.fn();
  controller.listRef.current = {
    scrollToEnd,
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

  return { controller, scrollTo, scrollToEnd };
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
  const { controller, scrollTo, scrollToEnd } = createController({ endSortKey: 4 });
  scrollTo(END_OFFSET);

  controller.handleResize();

  expect(scrollToEnd).not.toHaveBeenCalled();
});
