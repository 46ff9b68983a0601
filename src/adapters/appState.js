import { AppState } from 'react-native';

/** 'active', 'inactive' or 'background', with the interface of a read-only ObservableValue. */
const appState = {
  getValue: () => AppState.currentState,
  addListener(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

export default appState;
