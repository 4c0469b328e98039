const WRITE_STATEMENT = /^\s*(ALTER|CREATE|DELETE|INSERT|REPLACE|UPDATE)\b/i;

/** Wraps `database` and `files` so that they fail as the `disk` state says. */
export function addDiskFailures(registry, {database, files}) {
  const getDiskState = registry.addState({
    name: 'disk',
    label: 'Disk',
    values: ['available', 'full', 'unreadable'],
  });

  function checkRead() {
    if (getDiskState() === 'unreadable') {
      throw new Error('disk I/O error');
    }
  }

  function checkWrite() {
    checkRead();
    if (getDiskState() === 'full') {
      throw new Error('database or disk is full');
    }
  }

  return {
    database: {
      async open() {
        checkRead();
        const connection = await database.open();
        return {
          async execute(sql, parameters) {
            if (WRITE_STATEMENT.test(sql)) {
              checkWrite();
            } else if (/^\s*(SELECT|WITH)\b/i.test(sql)) {
              checkRead();
            }
            return connection.execute(sql, parameters);
          },
          close: () => connection.close(),
        };
      },
    },
    files: {
      ...files,
      async createTemporaryFile(fileName) {
        const file = await files.createTemporaryFile(fileName);
        return {
          ...file,
          async append(bytes) {
            checkWrite();
            await file.append(bytes);
          },
        };
      },
    },
  };
}
