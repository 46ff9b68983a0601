import ObservableValue from '../../src/utils/ObservableValue';

class FakeClock {
  constructor({ now, timeZone }) {
    this.now = new ObservableValue(now);
    this.timeZone = timeZone;
  }

  getNow() {
    return this.now.getValue();
  }

  getTimeZone() {
    return this.timeZone;
  }

  addMinuteListener(listener) {
    return this.now.addListener(listener);
  }

  /** Also fires the minute timer. */
  setNow(now) {
    this.now.setValue(now);
  }

  advanceTime(durationMs) {
    this.setNow(this.getNow() + durationMs);
  }
}

export default FakeClock;
