/** An immutable snapshot with listeners, in the shape that `useSyncExternalStore` reads. */
export class Store<Snapshot> {
  private readonly listeners = new Set<() => void>();

  constructor(protected snapshot: Snapshot) {}

  getSnapshot = (): Snapshot => this.snapshot;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  protected publishSnapshot(snapshot: Snapshot): void {
    this.snapshot = snapshot;
    this.listeners.forEach((listener) => listener());
  }
}
