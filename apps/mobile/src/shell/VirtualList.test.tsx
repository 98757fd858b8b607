import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { VirtualList } from './VirtualList';

const createList = names => (
  <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />
);

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

it('ignores the layout event of a row that has been removed', async () => {
  render(createList(['first', 'second']));
  const reportLayout = findLayoutHandler(await screen.findByText('second'));

  screen.rerender(createList(['first']));

  expect(() => reportLayout({ nativeEvent: { layout: { width: 400, height: 80 } } })).not.toThrow();
});
