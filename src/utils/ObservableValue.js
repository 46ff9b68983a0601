/** A value with change listeners, in the shape that useSyncExternalStore expects. */
class ObservableValue {
  constructor(initialValue) {
    this.value = initialValue;
    this.listeners = new Set();
  }

  getValue = () => this.value;

  setValue = (value) => {
    this.value = value;
    this.listeners.forEach((listener) => listener(value));
  };

  /** Returns a function that removes `listener`. */
  addListener = (listener) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };
}

export default ObservableValue;
