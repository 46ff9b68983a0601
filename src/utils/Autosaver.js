import { Mutex } from 'async-mutex';
import ObservableValue from './ObservableValue';

const SAVE_INTERVAL_MS = 500;

/** Holds the text being edited, and writes it with `saveText` at most once per SAVE_INTERVAL_MS. */
class Autosaver {
  mutex = new Mutex();
  timeoutId = null;

  /** `findValidationError(text)` returns a message or null. Invalid text is kept but not saved. */
  constructor({ initialText, saveText, findValidationError, onError }) {
    this.state = new ObservableValue({
      text: initialText,
      validationError: null,
      hasFailed: false,
    });
    this.savedText = initialText;
    this.saveText = saveText;
    this.findValidationError = findValidationError;
    this.onError = onError;
  }

  hasUnsavedText = () => this.state.getValue().text !== this.savedText;

  updateText = (text) => {
    this.updateState({ text, validationError: this.findValidationError(text) });
    this.timeoutId ??= setTimeout(this.flushText, SAVE_INTERVAL_MS);
  };

  /** Saves now. It never rejects: a failure is published in `state`. */
  flushText = () => {
    clearTimeout(this.timeoutId);
    this.timeoutId = null;
    return this.mutex.runExclusive(async () => {
      const { text, validationError, hasFailed } = this.state.getValue();
      if (validationError) return;
      try {
        if (text !== this.savedText) await this.saveText(text);
        this.savedText = text;
        if (hasFailed) this.updateState({ hasFailed: false });
      } catch (error) {
        this.updateState({ hasFailed: true });
        this.onError(error);
      }
    });
  };

  /** Shows `storedText`, which another editor saved, unless this one has unsaved text. */
  adoptStoredText(storedText) {
    if (this.hasUnsavedText() || storedText === this.savedText) return;
    this.savedText = storedText;
    this.updateState({ text: storedText });
  }

  updateState(changes) {
    this.state.setValue({ ...this.state.getValue(), ...changes });
  }
}

export default Autosaver;
