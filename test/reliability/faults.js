const FAULTY_METHODS = {
  connection: ['execAsync', 'runAsync', 'getAllAsync'],
  keyValueStore: ['getItem', 'setItem', 'removeItem'],
  scheduler: [
    'getPermissionStatus',
    'scheduleReminder',
    'cancelReminders',
    'listPendingReminders',
    'listDeliveredReminders',
    'dismissReminders',
    'clearReminders',
  ],
  fileSystem: [
    'getAvailableBytes',
    'getFileSize',
    'readFileHeader',
    'readTextFile',
    'writeTextFile',
    'copyFile',
    'moveFile',
    'deleteFile',
    'createDirectory',
    'listFileNames',
    'deleteDirectory',
    'excludeFromBackup',
  ],
  archiver: ['createArchive', 'listEntries', 'extractEntries'],
};

/**
 * Makes call number `callIndex` to the adapters `adapterNames` of `phone` reject. With `isCrash`,
 * every later call rejects too, as if the process had ended. Returns a function that removes the
 * fault and resolves to whether it was reached.
 */
export const injectFault = (
  phone,
  { callIndex, isCrash, adapterNames = Object.keys(FAULTY_METHODS) },
) => {
  const targets = adapterNames.flatMap((name) =>
    FAULTY_METHODS[name].map((methodName) => [phone[name], methodName]),
  );
  let callCount = 0;

  for (const [adapter, methodName] of targets) {
    const method = adapter[methodName].bind(adapter);
    adapter[methodName] = async (...args) => {
      const index = callCount++;
      if (index === callIndex || (isCrash && index > callIndex)) {
        throw new Error(`Injected fault in ${methodName}`);
      }
      return method(...args);
    };
  }

  return async () => {
    for (const [adapter, methodName] of targets) delete adapter[methodName];
    // SQLite rolls back the open transaction of a process that has ended, if it had one.
    if (isCrash) await phone.connection.execAsync('ROLLBACK').catch(() => {});
    return callCount > callIndex;
  };
};
