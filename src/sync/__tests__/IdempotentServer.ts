import { buildVisa, type TestDevice } from './TestDevice';
import { buildOwnTrip } from '../../testing/builders';
import { createErrorResponse } from '../../testing/FakeApi';

export const FAULTS = [
  'none',
  'requestLost',
  'unavailable',
  'proxyPage',
  'responseLost',
  'responsePending',
] as const;

/** Commits each Idempotency-Key once, as the server does. Each write meets the next item of `faults`. */
export class IdempotentServer {
  readonly committedKeys = new Set<string>();

  constructor(
    { api, services }: TestDevice,
    public faults: (typeof FAULTS)[number][],
  ) {
    const { data } = api;
    const findTrip = (tripId) => data.ownTrips.find(({ id }) => id === tripId);
    const findDocument = (documentId) => data.documents.find(({ id }) => id === documentId);
    const setWriteHandler = (route, commitWrite, readResult) =>
      api.setHandler(route, (request) =>
        this.handleWrite(
          request.headers.get('Idempotency-Key'),
          () => commitWrite(request),
          () => readResult?.(request),
        ),
      );

    setWriteHandler(
      'POST /trips',
      ({ body }) => data.ownTrips.push(buildOwnTrip(body)),
      ({ body }) => findTrip(body.id),
    );
    setWriteHandler(
      'PATCH /trips/{trip_id}',
      ({ params, body }) => Object.assign(findTrip(params.trip_id), body),
      ({ params }) => findTrip(params.trip_id),
    );
    setWriteHandler('DELETE /trips/{trip_id}', ({ params }) => {
      data.ownTrips = data.ownTrips.filter(({ id }) => id !== params.trip_id);
      data.documents = data.documents.filter(({ tripId }) => tripId !== params.trip_id);
    });
    setWriteHandler(
      'PATCH /documents/{document_id}',
      ({ params, body }) => Object.assign(findDocument(params.document_id).fields, body.fields),
      ({ params }) => findDocument(params.document_id),
    );
    setWriteHandler('DELETE /documents/{document_id}', ({ params }) => {
      data.documents = data.documents.filter(({ id }) => id !== params.document_id);
    });
    services.fileStore.uploadFile.mockImplementation(
      async (_file, { url, headers, parameters: { id, fields } }) => {
        if (!api.isReachable) throw new Error('Network request failed');
        const document = { ...buildVisa(url.split('/').at(-2)), id, fields: JSON.parse(fields) };
        const response = await this.handleWrite(
          headers['Idempotency-Key'],
          () => data.documents.push(document),
          () => findDocument(id),
        );
        return { status: response.status, body: await response.text() };
      },
    );
  }

  private async handleWrite(
    key: string,
    commitWrite: () => void,
    readResult: () => unknown,
  ): Promise<Response> {
    const fault = this.faults.shift();
    if (fault === 'requestLost') throw new TypeError('Network request failed');
    if (fault === 'unavailable') return createErrorResponse(503, 'service_unavailable');
    if (fault === 'proxyPage') return new Response('<html>Not found</html>', { status: 404 });
    if (!this.committedKeys.has(key)) commitWrite();
    this.committedKeys.add(key);
    if (fault === 'responseLost') throw new TypeError('Network request failed');
    if (fault === 'responsePending') return new Promise(() => undefined);
    const result = readResult();
    return result ? Response.json(result) : new Response(null, { status: 204 });
  }
}
