import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { fileStore } from './fileStore';
import PdfView from './PdfView';
import WebPage, { openPage } from './WebPage';

describe('PdfView', () => {
  test('opens at a page and jumps on request, but does not chase the scrolling', async () => {
    await fileStore.write('manual.pdf', '%PDF-1.7');
    const onPageChange = jest.fn();
    const at = page => (
      <PdfView
        fileKey="manual.pdf"
        page={page}
        onPageChange={onPageChange}
        onError={jest.fn()}
      />
    );
    render(at(2));
    await screen.findByText('PDF page 2');

    fireEvent(screen.getByTestId('pdf'), 'pageChanged', 3, 3);
    expect(onPageChange).toHaveBeenLastCalledWith(3, 3);
    screen.rerender(at(3));
    expect(screen.queryByText('PDF page 3')).toBeNull();

    screen.rerender(at(1));
    expect(onPageChange).toHaveBeenLastCalledWith(1, 3);
  });

  test.each([
    ['gone.pdf', 'not on this device'],
    ['broken.pdf', 'may be damaged'],
  ])('explains %s', async (fileKey, message) => {
    await fileStore.write('broken.pdf', '<html>');
    const onError = jest.fn();
    render(<PdfView fileKey={fileKey} onError={onError} />);
    await waitFor(() =>
      expect(onError.mock.lastCall[0].message).toContain(message),
    );
  });
});

describe('WebPage', () => {
  test('reports network and server failures', () => {
    const onError = jest.fn();
    render(<WebPage url="https://shop.test/" onError={onError} />);
    fireEvent(screen.getByTestId('web-page'), 'error', {
      nativeEvent: { description: 'offline' },
    });
    fireEvent(screen.getByTestId('web-page'), 'httpError', {
      nativeEvent: { statusCode: 503 },
    });
    expect(onError.mock.calls.map(([error]) => error.message)).toEqual([
      'The page did not load (offline).',
      'The page did not load (error 503).',
    ]);
  });

  test('follows web addresses only', async () => {
    render(<WebPage url="https://shop.test/" onError={jest.fn()} />);
    const follows = url =>
      screen
        .getByTestId('web-page')
        .props.onShouldStartLoadWithRequest({ url });
    expect(
      ['https://shop.test/cart', 'homeequipment://x', 'file:///x'].map(follows),
    ).toEqual([true, false, false]);
    expect(await openPage('tel:1')).toBe(false);
  });
});
