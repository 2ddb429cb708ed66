/** A value that React reads through `useSyncExternalStore`. */
export interface Observable<Value> {
  getValue: () => Value;
  subscribe: (listener: () => void) => () => void;
}

export class ObservableValue<Value> implements Observable<Value> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: Value) {}

  getValue = (): Value => this.value;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setValue(value: Value): void {
    if (Object.is(value, this.value)) return;
    this.value = value;
    [...this.listeners].forEach(listener => listener());
  }
}
