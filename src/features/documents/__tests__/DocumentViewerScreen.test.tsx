import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Image } from 'react-native';

import { arrangeTrip, buildDocument, PHOTO, showDocument } from './fixtures';
import { type PdfViewerProps } from '../../../services/pdfViewer';
import { pressButton } from '../../../testing/renderApp';

function FailingPdfViewer({ onError }: PdfViewerProps) {
  useEffect(() => onError(), [onError]);
  return null;
}

it('shows a photo as an image', async () => {
  // jest-expo's ImageLoader mock takes callbacks, whereas React Native expects it to return a promise.
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(1170, 2532));
  await showDocument('visa', {}, PHOTO);

  await pressButton('Open original');

  expect(await screen.findByLabelText('The original document')).toBeVisible();
});

it('shares the local copy of the file', async () => {
  const { services } = await showDocument('visa');
  await pressButton('Open original');

  await pressButton('Share');

  expect(services.system.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/^file:.*\.pdf$/),
    'application/pdf',
  );
});

it('explains a PDF that cannot be shown', async () => {
  await arrangeTrip({ documents: [buildDocument('visa')] }).openTrip({ PdfViewer: FailingPdfViewer });

  await pressButton('Open original');

  expect(await screen.findByText("Can't show this file")).toBeVisible();
});

it('explains an original that cannot be downloaded', async () => {
  const { services, openTrip } = arrangeTrip({ documents: [buildDocument('visa')] });
  services.fileStore.downloadFile.mockRejectedValue(new Error('Network request failed'));
  await openTrip();

  await pressButton('Open original');

  expect(await screen.findByText('Not on this phone yet')).toBeVisible();
});
