import type { PushMessage, PushService } from '@freshice/mobile/src';

export class FakePushService implements PushService {
  registrationCount = 0;
  private readonly listeners = new Set<(message: PushMessage) => void>();

  register(): Promise<void> {
    this.registrationCount += 1;
    return Promise.resolve();
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitMessage(message: PushMessage): void {
    for (const listener of this.listeners) listener(message);
  }
}
