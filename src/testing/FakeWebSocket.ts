/** Replaces the global WebSocket. It stays silent until a test acts as the server. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly send = jest.fn();
  readonly close = jest.fn();

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static getLatest() {
    return FakeWebSocket.instances.at(-1)!;
  }

  emitMessage(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  emitClose(code: number) {
    this.onclose?.({ code });
  }
}
