import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import fileSystem from './fileSystem';

const openDatabase = async () => {
  const connection = await openDatabaseAsync('duly.db');
  await fileSystem.excludeFromBackup(`file://${encodeURI(defaultDatabaseDirectory)}`);
  return connection;
};

export default openDatabase;
