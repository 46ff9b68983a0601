import { render, screen } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import PdfView from '../../src/adapters/PdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));

const PROPS = {
  uri: 'file:///a.pdf',
  password: 'secret',
  initialPage: 7,
  onPageChange: jest.fn(),
  onError: jest.fn(),
};

beforeEach(() => {
  render(<PdfView {...PROPS} />);
});

test('passes the file, password and page', () => {
  expect(Pdf.mock.lastCall[0]).toMatchObject({
    source: { uri: 'file:///a.pdf' },
    password: 'secret',
    page: 7,
  });
});

test('reports the initial page on load', () => {
  Pdf.mock.lastCall[0].onLoadComplete(12);

  expect(PROPS.onPageChange).toHaveBeenCalledWith(7, 12);
});

test.each([
  ['Password required or incorrect password.', 'passwordRequired'],
  ['Load pdf failed.', 'unreadable'],
])('maps the error "%s" to %s', (message, code) => {
  Pdf.mock.lastCall[0].onError(new Error(message));

  expect(PROPS.onError.mock.lastCall[0].code).toBe(code);
});

test('does not re-render the native view for equal props', () => {
  screen.rerender(<PdfView {...PROPS} />);

  expect(Pdf).toHaveBeenCalledTimes(1);
});
