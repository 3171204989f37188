import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import List from './List';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const listOf = (...ids) => (
  <List data={ids.map((id) => ({ id }))} renderItem={({ item }) => <Text>{item.id}</Text>} />
);

test('a row may report its size after a search has taken it out of the list', () => {
  render(listOf('Jar', 'Lid', 'Tray'));
  const [lastRow] = screen.root.findAll(({ type, props }) => type === 'View' && props.index === 2);
  const { onLayout } = lastRow.props;
  screen.rerender(listOf('Jar'));

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 100 } } })).not.toThrow();
  expect(screen.getAllByText(/Jar|Lid|Tray/)).toHaveLength(1);
});
