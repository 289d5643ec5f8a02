import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { RecyclingList } from './recycling-list';

const createList = (rows: string[]) => (
  <RecyclingList data={rows} renderItem={({ item }) => <Text>{item}</Text>} />
);

function getCellLayoutHandler(text: string) {
  let element = screen.getByText(text);
  while (!element.props.onLayout) element = element.parent;
  return element.props.onLayout;
}

it('ignores a layout event that arrives after its row was removed', () => {
  render(createList(['Squat', 'Press']));
  const onLayout = getCellLayoutHandler('Press');

  screen.rerender(createList(['Squat']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 100, height: 50 } } })).not.toThrow();
});
