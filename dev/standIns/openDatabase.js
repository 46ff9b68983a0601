import { openDatabaseAsync } from 'expo-sqlite';
import { phoneState } from '../phoneState';

const SLOW_STORAGE_DELAY_MS = 3000;

let connectionPromise;

/** Applies the panel's storage setting, so that loading and failure states can be seen. */
const simulateStorage = async () => {
  const { storage } = phoneState.getValue();
  if (storage === 'failing') throw new Error('Simulated storage failure');
  if (storage === 'slow') {
    await new Promise((resolve) => setTimeout(resolve, SLOW_STORAGE_DELAY_MS));
  }
};

/** A real expo-sqlite database in the browser's storage. Only one tab can have it open. */
const openDatabase = async () => {
  connectionPromise ??= openDatabaseAsync('duly.db');
  const connection = await connectionPromise;
  const wrapMethod =
    (methodName) =>
    async (...args) => {
      await simulateStorage();
      const result = await connection[methodName](...args);
      return phoneState.getValue().storage === 'emptied' && Array.isArray(result) ? [] : result;
    };
  return {
    execAsync: wrapMethod('execAsync'),
    runAsync: wrapMethod('runAsync'),
    getAllAsync: wrapMethod('getAllAsync'),
  };
};

export default openDatabase;
