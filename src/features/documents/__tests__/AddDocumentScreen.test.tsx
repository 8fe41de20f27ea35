import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { arrangeTrip, buildUploadError, confirmRemoval, findCard, PDF, PHOTO } from './fixtures';
import { enterText, pressButton } from '../../../testing/renderApp';
import { CodedError } from '../../../utils/CodedError';

async function pickOriginal({ openTrip }: ReturnType<typeof arrangeTrip>, typeName = 'Reservation') {
  const app = await openTrip();
  await pressButton('Add document');
  await userEvent.press(await screen.findByRole('radio', { name: typeName }));
  await pressButton(/Take a photo/);
  return app;
}

it.each([PHOTO, PDF])('uploads a file of type $mimeType with its extracted fields', async (file) => {
  const { api } = await pickOriginal(arrangeTrip({ file, text: 'BA 492 LHR → LIS 14 Jul 2031' }), 'Flight');

  await pressButton('Save document');

  await waitFor(() =>
    expect(api.data.documents).toMatchObject([
      { mimeType: file.mimeType, fields: { segments: [{ flightNo: 'BA492', depDate: '2031-07-14' }] } },
    ]),
  );
});

it.each([
  ['pdf_no_text', /is a scan/],
  ['pdf_encrypted', /has a password/],
  ['pdf_damaged', /seems damaged/],
])('leads to manual entry after %s', async (code, expectedMessage) => {
  const setup = arrangeTrip({ file: PDF });
  setup.services.fileStore.uploadFile.mockResolvedValueOnce(buildUploadError(422, code));

  await pickOriginal(setup);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(screen.getByLabelText('Venue')).toHaveDisplayValue('');
});

it('queues a PDF with typed details while the server is unreachable', async () => {
  const setup = arrangeTrip({ file: PDF });
  setup.services.fileStore.uploadFile.mockRejectedValue(new Error('Network request failed'));
  await pickOriginal(setup);
  await screen.findByText(/We need a connection to read a PDF/);

  await enterText('Venue', 'Chez Odile');
  await pressButton('Save document');

  expect(await (await findCard('Chez Odile')).findByText('Waiting to sync')).toBeVisible();
});

it('rejects a file whose content the server does not accept before showing the form', async () => {
  const setup = arrangeTrip({ file: PDF });
  setup.services.fileStore.uploadFile.mockResolvedValue(buildUploadError(415, 'unsupported_file_type'));

  await pickOriginal(setup);

  expect(await screen.findByText("That file isn't a JPEG, PNG or PDF.")).toBeOnTheScreen();
  expect(screen.queryByLabelText('Venue')).toBeNull();
});

it('offers Settings when the camera is denied', async () => {
  const setup = arrangeTrip();
  setup.services.filePicker.pickFile.mockRejectedValue(new CodedError('camera_permission_denied', 'Denied'));
  const { services } = await pickOriginal(setup);

  await pressButton('Open Settings');

  expect(services.system.openSettings).toHaveBeenCalled();
});

it('keeps typed details when recognition finishes after a skip', async () => {
  const setup = arrangeTrip();
  let finishRecognition = (_lines: unknown[]) => {};
  setup.services.textRecognizer.recognizeLines.mockReturnValue(
    new Promise((resolve) => (finishRecognition = resolve)),
  );
  await pickOriginal(setup);
  await pressButton('Type it in myself');
  await enterText('Venue', 'Chez Odile');

  await act(async () => finishRecognition([]));

  expect(screen.getByLabelText('Venue')).toHaveDisplayValue('Chez Odile');
  expect(screen.queryByText(/couldn't find any details/)).toBeNull();
});

it('shows the upload progress on the card', async () => {
  const setup = arrangeTrip();
  setup.services.fileStore.uploadFile.mockImplementation((_file, { onProgress }) => {
    onProgress(0.42);
    return new Promise(() => {});
  });
  await pickOriginal(setup);

  await pressButton('Save document');

  expect(await screen.findByText('Uploading 42%')).toBeVisible();
});

it('keeps the form open when the file cannot be copied', async () => {
  const setup = arrangeTrip();
  jest.spyOn(setup.services.fileStore, 'copyFile').mockRejectedValue(new Error('No space left on device'));
  await pickOriginal(setup);
  await enterText('Venue', 'Chez Odile');

  await pressButton('Save document');

  expect(await screen.findByText(/Couldn't save to this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Venue')).toHaveDisplayValue('Chez Odile');
});

it('asks before discarding a picked file', async () => {
  await pickOriginal(arrangeTrip());
  await screen.findByLabelText('Venue');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeVisible();
});

describe('after the server rejects the upload', () => {
  async function openCorrection() {
    const setup = arrangeTrip();
    setup.services.fileStore.uploadFile.mockResolvedValueOnce(buildUploadError(413, 'file_too_large'));
    await pickOriginal(setup);
    await enterText('Venue', 'Chez Odile');
    await pressButton('Save document');
    await pressButton("“Chez Odile” wasn't saved. That file is too large. The limit is 15 MB.");
    return setup;
  }

  it('uploads a replacement file with the typed details', async () => {
    const { api, services } = await openCorrection();
    services.filePicker.pickFile.mockResolvedValue(PDF);

    await pressButton('Replace the file');
    await pressButton(/Choose a PDF/);
    await screen.findByText('Your new file');
    await pressButton('Save document');

    await waitFor(() =>
      expect(api.data.documents).toMatchObject([{ mimeType: PDF.mimeType, fields: { venue: 'Chez Odile' } }]),
    );
  });

  it('discards the draft after a confirmation', async () => {
    await openCorrection();

    await confirmRemoval('Discard this change');

    await screen.findByText('No documents yet');
    expect(screen.queryByText(/wasn't saved/)).toBeNull();
  });
});
