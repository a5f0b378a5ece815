import type { Unsubscribe } from '../types/device';

/** The subscribers of one event. */
export class ListenerSet<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  readonly subscribe = (listener: (event: Event) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  get size(): number {
    return this.listeners.size;
  }

  emit(event: Event): void {
    [...this.listeners].forEach(listener => listener(event));
  }
}
