import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { PdfViewer } from '../PdfViewer';

jest.mock('react-native-pdf', () => jest.fn(() => null));

function renderViewer(onError = jest.fn()) {
  render(<PdfViewer uri="file:///booking.pdf" onError={onError} />);
  return jest.mocked(Pdf).mock.lastCall[0];
}

it('opens the file with certificate checks enabled', () => {
  expect(renderViewer()).toMatchObject({ source: { uri: 'file:///booking.pdf' }, trustAllCerts: false });
});

it('reports a PDF that fails to load', () => {
  const onError = jest.fn();

  renderViewer(onError).onError(new Error('Password required or incorrect password.'));

  expect(onError).toHaveBeenCalled();
});
