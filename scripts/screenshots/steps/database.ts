import type { AppDriver } from '@/scripts/screenshots/appDriver';

/** Makes every later query whose SQL contains `sqlFragment` fail or never finish. */
export function injectQueryFault(
  app: AppDriver,
  sqlFragment: string,
  fault: 'error' | 'hang',
): Promise<void> {
  return app.environment.evaluate(
    ({ sqlConnection }, options) => {
      const { getAllAsync } = sqlConnection;
      sqlConnection.getAllAsync = (sql, parameters) => {
        if (!sql.includes(options.sqlFragment)) return getAllAsync(sql, parameters);
        return options.fault === 'hang'
          ? new Promise(() => undefined)
          : Promise.reject(new Error('SQLITE_IOERR: disk I/O error'));
      };
    },
    { sqlFragment, fault },
  );
}

export function fillDisk(app: AppDriver): Promise<void> {
  return app.environment.evaluate(({ sqlConnection }) =>
    sqlConnection.store.setState({ isDiskFull: true }),
  );
}
