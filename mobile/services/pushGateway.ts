import { onNotificationArrived } from './deviceNotifications';
import type { PushMessage } from './pushMessage';

export interface PushGateway {
  register(token: string): Promise<void>;
  /** Hears messages that arrive while the app is open. Returns the function that stops listening. */
  onReceive(handler: (message: PushMessage) => void): () => void;
}

const handlers = new Set<(message: PushMessage) => void>();

/** There is no push vendor: a registration goes to the log, and messages come only from this device. */
export const pushGateway: PushGateway = {
  async register(token) {
    console.info(`Push registration for the device token ending in ${token.slice(-6)}`);
  },
  onReceive(handler) {
    handlers.add(handler);
    const stopHearingDevice = onNotificationArrived(handler);
    return () => {
      handlers.delete(handler);
      stopHearingDevice();
    };
  },
};

export function fireTestPush(): void {
  for (const handler of handlers)
    handler({ title: 'Test notification', body: 'It arrived.', path: '/todos' });
}
