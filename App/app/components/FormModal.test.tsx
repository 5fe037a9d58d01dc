import { ScrollView, View } from 'react-native';
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useForm } from 'react-hook-form';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import useLeave from '@app/hooks/useLeave';

import DateField from './DateField';
import FormModal from './FormModal';
import InterfaceProvider from './InterfaceProvider';
import MoneyField from './MoneyField';
import { alerts, answerQuestion } from './test/prompts';
import TextField from './TextField';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const save = jest.fn();

function Form() {
  const leave = useLeave();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { vendor: '', total: 500, date: '2024-03-10' },
  });
  const onSave = handleSubmit(async values => {
    await save(values);
    leave();
  });
  return (
    <FormModal title="Receipt" dirty={formState.isDirty} onSave={onSave}>
      <TextField control={control} name="vendor" label="Vendor" />
      <MoneyField control={control} name="total" label="Total" />
      <DateField
        control={control}
        name="date"
        label="Date"
        rules={{ required: 'Enter a date' }}
      />
    </FormModal>
  );
}

const press = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const type = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const isOpen = () => navigation.getCurrentRoute()?.name === 'Form';

beforeEach(async () => {
  save.mockReset();
  render(
    <InterfaceProvider>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'Start' }, { name: 'Form' }] }}
      >
        <Stack.Navigator>
          <Stack.Screen name="Start">{() => null}</Stack.Screen>
          <Stack.Screen
            name="Form"
            component={Form}
            options={{ presentation: 'modal' }}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </InterfaceProvider>,
  );
  await screen.findByLabelText('Vendor');
});

test('an untouched form closes with no question', async () => {
  await press('Cancel');
  expect(isOpen()).toBe(false);
  expect(alerts).not.toHaveBeenCalled();
});

test('Cancel and the back button both ask before discarding', async () => {
  await type('Vendor', 'Hardware store');
  await press('Cancel');
  await answerQuestion('Keep editing');
  expect(isOpen()).toBe(true);
  await act(async () => navigation.goBack());
  await answerQuestion('Discard');
  expect(isOpen()).toBe(false);
});

test('a save passes cents and calendar dates, and leaves with no question', async () => {
  await type('Total', '1,234.5');
  const lateEvening = new Date(2024, 10, 3, 23, 30);
  await act(async () =>
    fireEvent(screen.getByLabelText('Date'), 'valueChange', {}, lateEvening),
  );
  await press('Save');
  expect(save).toHaveBeenCalledWith({
    vendor: '',
    total: 123450,
    date: '2024-11-03',
  });
  expect(isOpen()).toBe(false);
  expect(alerts).not.toHaveBeenCalled();
});

test('a failed save shows its reason and keeps what was typed', async () => {
  save.mockRejectedValue(new Error('The device is out of space.'));
  await type('Vendor', 'Hardware store');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'The device is out of space.',
  );
  expect(screen.getByDisplayValue('Hardware store')).toBeTruthy();
});

test('a wrong field with no text to focus is scrolled into sight', async () => {
  jest
    .mocked(View.prototype.measureInWindow)
    .mockImplementationOnce(tell => tell(0, -100))
    .mockImplementationOnce(tell => tell(0, 900));
  await press('Clear Date');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a date/);
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 840 });
});

test('a double tap saves once', async () => {
  save.mockReturnValue(new Promise(() => {}));
  const button = screen.getByRole('button', { name: 'Save' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(save).toHaveBeenCalledTimes(1);
});

test('a form takes no taps while it saves, and takes them again if that fails', async () => {
  let fail;
  save.mockReturnValue(new Promise((_, reject) => (fail = reject)));
  const hasDate = () => !!screen.queryByRole('button', { name: 'Clear Date' });
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  });
  await press('Clear Date');
  expect(hasDate()).toBe(true);
  await act(async () => fail(new Error('The device is out of space.')));
  await press('Clear Date');
  expect(hasDate()).toBe(false);
});

test.each(['12,34', '-5'])(
  'the amount %s blocks the save and stays on screen',
  async amount => {
    await type('Total', amount);
    await press('Save');
    expect(save).not.toHaveBeenCalled();
    expect(screen.getByText('Enter an amount such as 24.99.')).toBeTruthy();
    expect(screen.getByDisplayValue(amount)).toBeTruthy();
  },
);
