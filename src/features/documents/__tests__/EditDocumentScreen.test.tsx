import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Button } from 'react-native';

import { arrangeTrip, buildDocument, confirmRemoval } from './fixtures';
import { type TripDocument } from '../../../api/types';
import { type MapViewProps } from '../../../services/mapView';
import { createErrorResponse, type FakeApi } from '../../../testing/FakeApi';
import { chooseDateTime, enterText, pressButton } from '../../../testing/renderApp';

const HOTEL = buildDocument('hotel', { name: 'Le Marais', checkInDate: '2031-05-05', checkInTime: '15:00' });

function PannableMapView({ onCameraChange }: MapViewProps) {
  return <Button title="Pan the map" onPress={() => onCameraChange?.({ lat: 48.86, lng: 2.36, zoom: 16 })} />;
}

async function openForm(document: TripDocument, services = {}) {
  const { api, openTrip } = arrangeTrip({ documents: [document] });
  api.setHandler('PATCH /documents/{document_id}', () => document);
  api.setHandler('DELETE /documents/{document_id}', () => void api.data.documents.pop());
  await openTrip(services);
  await pressButton(/^Edit (?!trip)/);
  return api;
}

async function saveChanges(api: FakeApi) {
  await pressButton('Save document');
  await waitFor(() => expect(api.listRequests('PATCH /documents/{document_id}')).toHaveLength(1));
  return api.listRequests('PATCH /documents/{document_id}')[0].body.fields;
}

it('sends only the changed fields', async () => {
  const api = await openForm(HOTEL);

  await enterText('Confirmation code', ' HX-204 ');

  expect(await saveChanges(api)).toEqual({ confirmation: 'HX-204' });
});

it('clears an optional time', async () => {
  const api = await openForm(HOTEL);

  await pressButton('Clear Check-in time');

  expect(await saveChanges(api)).toEqual({ checkInTime: null });
});

it('saves the centre of the map as the hotel pin', async () => {
  const api = await openForm(HOTEL, { MapView: PannableMapView });

  await pressButton(/^Map pin:/);
  await pressButton('Pan the map');
  await pressButton('Use this spot');

  expect(await saveChanges(api)).toEqual({ lat: 48.86, lng: 2.36 });
});

it('adds a flight', async () => {
  const api = await openForm(buildDocument('flight', { segments: [{ flightNo: 'AF1081' }] }));

  await pressButton('Add another flight');
  await fireEventAsync.changeText(screen.getAllByLabelText('Flight number')[1], 'AF1180');

  expect(await saveChanges(api)).toMatchObject({
    segments: [{ flightNo: 'AF1081' }, { flightNo: 'AF1180' }],
  });
});

it('removes a flight', async () => {
  const api = await openForm(
    buildDocument('flight', { segments: [{ flightNo: 'AF1081' }, { flightNo: 'AF1180' }] }),
  );

  await pressButton('Remove flight 1');

  expect(await saveChanges(api)).toMatchObject({ segments: [{ flightNo: 'AF1180' }] });
});

it('blocks saving when check-out precedes check-in', async () => {
  const api = await openForm(HOTEL);

  await chooseDateTime('Check-out date', '2031-05-04');
  await pressButton('Save document');

  expect(await screen.findByText("Check-out can't be before check-in")).toBeVisible();
  expect(api.listRequests('PATCH /documents/{document_id}')).toEqual([]);
});

it('deletes a document with unsaved edits without a discard prompt', async () => {
  const api = await openForm(HOTEL);
  await enterText('Hotel name', 'Another name');

  await confirmRemoval('Delete document');

  expect(await screen.findByText('No documents yet')).toBeVisible();
  await waitFor(() => expect(api.data.documents).toEqual([]));
});

it('sends a rejected edit again together with its correction', async () => {
  const api = await openForm(HOTEL);
  api.setHandler('PATCH /documents/{document_id}', () => createErrorResponse(422, 'invalid_input'));
  await enterText('Hotel name', 'Le Temple');
  await saveChanges(api);
  await pressButton(/^“Le Temple” wasn't saved/);

  await enterText('Confirmation code', 'HX-204');
  await pressButton('Save document');

  await waitFor(() =>
    expect(api.listRequests('PATCH /documents/{document_id}')[1]?.body.fields).toEqual({
      name: 'Le Temple',
      confirmation: 'HX-204',
    }),
  );
});
