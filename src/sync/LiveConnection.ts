import { getBackoffDelayMs } from './backoff';
import { type RefetchScheduler, type Resource } from './RefetchScheduler';
import { API_URL, formatAuthorization, markSessionExpired } from '../api/client';

const SOCKET_URL = `${API_URL.replace(/^http/, 'ws')}/ws`;
const UNAUTHORIZED_CLOSE_CODE = 4401;
const READY_TIMEOUT_MS = 15_000;
/** The server sends a ping after 25 seconds without another message. */
const MESSAGE_TIMEOUT_MS = 35_000;
const OUTAGE_FAILURE_COUNT = 2;

type ServerMessage = { type: 'ready' | 'ping' } | { type: 'change'; resource: Resource };

/** The WebSocket that reports which resources to refetch. It reconnects until `disconnect` is called. */
export class LiveConnection {
  private socket: WebSocket | null = null;
  /** The message timeout while a socket exists, and the reconnection delay otherwise. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly scheduler: RefetchScheduler) {}

  connect(token: string): void {
    this.disconnect();
    const socket = new WebSocket(SOCKET_URL);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      this.restartTimeout(token, MESSAGE_TIMEOUT_MS);
      this.handleMessage(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
      if (code !== UNAUTHORIZED_CLOSE_CODE) return this.scheduleReconnection(token);
      this.disconnect();
      markSessionExpired(formatAuthorization(token));
    };
    this.socket = socket;
    this.restartTimeout(token, READY_TIMEOUT_MS);
  }

  disconnect(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private handleMessage(message: ServerMessage): void {
    // "ready" leaves the backoff as it is, because a connection may drop again right after it.
    if (message.type === 'ready') return this.scheduler.scheduleFullRefetch();
    this.failureCount = 0;
    if (message.type === 'change') this.scheduler.scheduleRefetch(message.resource);
  }

  private restartTimeout(token: string, timeoutMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnection(token), timeoutMs);
  }

  private scheduleReconnection(token: string): void {
    this.disconnect();
    this.timer = setTimeout(() => this.connect(token), getBackoffDelayMs(this.failureCount));
    this.failureCount += 1;
    // If HTTP is down too, this refetch fails and screens show when their data was last updated.
    if (this.failureCount === OUTAGE_FAILURE_COUNT) this.scheduler.scheduleRefetch('trips');
  }
}
