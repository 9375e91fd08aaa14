export class Emitter<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  subscribe = (listener: (event: Event) => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(event: Event): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}

/** A value that can be watched, in the shape that React's `useSyncExternalStore` takes. */
export class Observable<Value> extends Emitter<Value> {
  constructor(private value: Value) {
    super();
  }

  get = (): Value => this.value;

  set(value: Value): void {
    this.value = value;
    this.emit(value);
  }
}
