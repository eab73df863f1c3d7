type Listener = (payload?: any) => void;

/** Replaces socket.io-client in Jest. It stays disconnected until a test calls `accept`. */
export class FakeSocket {
  connected = false;
  /** As in socket.io-client: true while the client reconnects by itself. */
  active = false;
  connectCount = 0;
  readonly emittedEvents: { name: string; payload: any }[] = [];
  /** Returns the server's acknowledgement of an event. */
  acknowledge: (name: string, payload: any) => unknown = () => ({ data: {} });
  private readonly listenersByEvent = new Map<string, Listener[]>();

  constructor(readonly options: { auth: (callback: (auth: object) => void) => void }) {}

  on(name: string, listener: Listener): this {
    this.listenersByEvent.set(name, [...(this.listenersByEvent.get(name) ?? []), listener]);
    return this;
  }

  removeAllListeners(): this {
    this.listenersByEvent.clear();
    return this;
  }

  connect(): this {
    this.active = true;
    this.connectCount += 1;
    return this;
  }

  disconnect(): this {
    this.connected = false;
    this.active = false;
    return this;
  }

  timeout(): this {
    return this;
  }

  async emitWithAck(name: string, payload: unknown): Promise<unknown> {
    this.emittedEvents.push({ name, payload });
    return this.acknowledge(name, payload);
  }

  /** Delivers an event from the server. */
  receive(name: string, payload?: unknown): void {
    this.listenersByEvent.get(name)?.forEach((listener) => listener(payload));
  }

  /** Completes the connection. */
  accept(): void {
    this.connected = true;
    this.receive('connect');
  }
}

let latestSocket: FakeSocket | undefined;

export function io(_url: string, options: FakeSocket['options']): FakeSocket {
  latestSocket = new FakeSocket(options);
  return latestSocket;
}

export function getFakeSocket(): FakeSocket {
  if (!latestSocket) throw new Error('io() has not been called');
  return latestSocket;
}
