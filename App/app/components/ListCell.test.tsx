import { render, screen } from '@testing-library/react-native';

import ListCell from './ListCell';

test('a size that arrives late goes to the row as it is now, or nowhere', () => {
  const [before, after] = [jest.fn(), jest.fn()];
  render(<ListCell testID="cell" index={5} onLayout={before} />);
  const reportSize = screen.getByTestId('cell').props.onLayout;

  screen.rerender(<ListCell testID="cell" index={3} onLayout={after} />);
  reportSize({});
  screen.unmount();
  reportSize({});
  expect(before).not.toHaveBeenCalled();
  expect(after).toHaveBeenCalledTimes(1);
});
