import { useSyncExternalStore } from 'react';

const useObservableValue = (observable) =>
  useSyncExternalStore(observable.addListener, observable.getValue);

export default useObservableValue;
