import Clipboard from '@react-native-clipboard/clipboard';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import {
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';

import useActionMenu from '@app/hooks/useActionMenu';

import DetailRow from './DetailRow';
import Group from './Group';
import InterfaceProvider from './InterfaceProvider';
import ListPage from './ListPage';
import Row from './Row';
import { chooseOption } from './test/prompts';

const wrapper = InterfaceProvider;

test('a long press copies a value and says so', async () => {
  render(<DetailRow label="Serial" value="AB123" mono />, { wrapper });
  fireEvent(screen.getByRole('button', { name: 'Serial, AB123' }), 'longPress');
  await screen.findByText('Serial copied');
  expect(Clipboard.setString).toHaveBeenCalledWith('AB123');
});

test('a group is not called empty while it loads', () => {
  render(<Group loading empty="No parts yet." />);
  expect(screen.queryByText('No parts yet.')).toBeNull();
  screen.rerender(<Group empty="No parts yet.">{[]}</Group>);
  expect(screen.getByText('No parts yet.')).toBeTruthy();
});

test('a menu gives the chosen value, or undefined on Cancel', async () => {
  const { result } = renderHook(useActionMenu, { wrapper });
  const menu = { options: [{ label: 'Scan', value: 'scan' }] };
  const chosen = result.current(menu);
  await chooseOption('Scan');
  const cancelled = result.current(menu);
  await chooseOption('Cancel');
  expect([await chosen, await cancelled]).toEqual(['scan', undefined]);
});

test('a long list leaves out its empty sections', async () => {
  const Stack = createNativeStackNavigator();
  const sections = [
    { key: 'late', header: 'Overdue', items: [] },
    { key: 'soon', header: 'Upcoming', items: ['Filter'] },
  ];
  render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="List">
          {() => (
            <ListPage
              title="Reminders"
              sections={sections}
              keyOf={String}
              renderRow={title => <Row title={title} />}
            />
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper },
  );
  expect(await screen.findByText('Filter')).toBeTruthy();
  expect(screen.queryByText('Overdue')).toBeNull();
});
