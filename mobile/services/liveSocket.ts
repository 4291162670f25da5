import { backoff } from '@/utils/backoff';

export interface SocketFrame {
  type: string;
  [field: string]: unknown;
}

export interface LiveSocket {
  /** Returns false when there is no connection. */
  send(frame: SocketFrame): boolean;
  /** Starts afresh, since a socket can look open long after its network has gone. */
  reconnect(): void;
  close(): void;
}

interface Listeners {
  onOpen(): void;
  onClose(): void;
  onFrame(frame: SocketFrame): void;
}

/** A socket that keeps coming back. */
export function liveSocket(open: () => WebSocket, { onOpen, onClose, onFrame }: Listeners): LiveSocket {
  let socket: WebSocket | undefined;
  const retry = backoff(connect);

  function hangUp(): void {
    if (!socket) return;
    socket.onopen = socket.onclose = socket.onmessage = null;
    socket.close();
  }

  function connect(): void {
    hangUp();
    socket = open();
    socket.onopen = () => {
      retry.reset();
      onOpen();
    };
    socket.onmessage = ({ data }) => onFrame(JSON.parse(data));
    // Every error is followed by a close.
    socket.onerror = () => undefined;
    socket.onclose = () => {
      retry.later();
      onClose();
    };
  }

  connect();
  return {
    send(frame) {
      if (!socket || socket.readyState !== socket.OPEN) return false;
      socket.send(JSON.stringify(frame));
      return true;
    },
    reconnect() {
      retry.reset();
      onClose();
      connect();
    },
    close() {
      retry.reset();
      hangUp();
    },
  };
}
