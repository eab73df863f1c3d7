import { focusManager, onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';

import { getApiUrl, refreshSession } from '@/network/apiClient';
import { ApiError } from '@/network/apiError';
import type {
  ChatMessageResponse,
  ChatThreadState,
  ErrorResponse,
  NotificationResponse,
} from '@/network/generated';
import { getSession } from '@/stores/sessionStore';

const ACK_TIMEOUT_MS = 5_000;
const RECONNECT_DELAY_MS = 5_000;

type SocketError = ErrorResponse & { status: number };
type Acknowledgement<Data> = { data: Data } | { error: SocketError };

export interface SocketListeners {
  /** Events are not replayed, so whatever changed while disconnected must be refetched. */
  onConnect: () => void;
  /** The session was revoked, the user's role changed, or another of their devices signed out. */
  onServerDisconnect: () => void;
  onMessage: (message: ChatMessageResponse) => void;
  onThreadState: (state: ChatThreadState) => void;
  onNotification: (event: Pick<NotificationResponse, 'category'>) => void;
}

let activeSocket: Socket | null = null;

/** Keeps a socket connected until the returned function is called. */
export function startSocket(listeners: SocketListeners): () => void {
  const socket = io(getApiUrl(), {
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    auth: (sendAuth) => sendAuth({ token: getSession()?.accessToken }),
  });
  let hasRefreshedToken = false;

  // The client reconnects by itself, except after a refusal or a disconnect by the server.
  function connectIfIdle(): void {
    if (activeSocket === socket && !socket.active) socket.connect();
  }

  async function handleRefusal({ data }: Error & { data?: SocketError }): Promise<void> {
    if (data?.status !== 401) return;
    // A revoked session ends here. After any other failure the interval below retries.
    await refreshSession().catch(() => undefined);
    if (!hasRefreshedToken && getSession()) connectIfIdle();
    hasRefreshedToken = true;
  }

  socket.on('connect', () => {
    hasRefreshedToken = false;
    listeners.onConnect();
  });
  socket.on('connect_error', handleRefusal);
  socket.on('disconnect', (reason) => {
    if (reason !== 'io server disconnect') return;
    listeners.onServerDisconnect();
    connectIfIdle();
  });
  socket.on('message:new', listeners.onMessage);
  socket.on('thread:unread', listeners.onThreadState);
  socket.on('notification:new', listeners.onNotification);

  activeSocket = socket;
  socket.connect();
  const intervalId = setInterval(() => {
    if (focusManager.isFocused() && onlineManager.isOnline()) connectIfIdle();
  }, RECONNECT_DELAY_MS);

  return () => {
    clearInterval(intervalId);
    if (activeSocket === socket) activeSocket = null;
    socket.removeAllListeners().disconnect();
  };
}

/**
 * Emits an idempotent event and resolves to its result. Without a connection or an
 * acknowledgement, it calls `sendOverHttp`, the event's HTTP equivalent.
 */
export async function emitEvent<Payload, Data>(
  eventName: 'message:send' | 'thread:read',
  payload: Payload,
  sendOverHttp: (options: { body: Payload }) => Promise<{ data: Data }>,
): Promise<Data> {
  const userId = getSession()?.userId;
  // An event that is emitted while disconnected would be buffered and sent late.
  const acknowledgement: Acknowledgement<Data> | undefined = activeSocket?.connected
    ? await activeSocket
        .timeout(ACK_TIMEOUT_MS)
        .emitWithAck(eventName, payload)
        .catch(() => undefined)
    : undefined;

  if (getSession()?.userId !== userId) throw new ApiError('unauthorized', 401);
  if (!acknowledgement) return (await sendOverHttp({ body: payload })).data;
  if ('data' in acknowledgement) return acknowledgement.data;
  const { code, status, details } = acknowledgement.error;
  throw new ApiError(code, status, details);
}
