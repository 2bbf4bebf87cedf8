import { createAppRuntime } from '@/lib/runtime/createAppRuntime';

function waitForever() {
  return new Promise(() => undefined);
}

/**
 * The whole runtime as a process that can be killed. After the kill none of its calls reaches the
 * database or a service, none returns, and its open transaction is rolled back.
 */
export async function startAppProcess(services) {
  let isKilled = false;
  let remainingStatementCount = Infinity;

  function guardCall(call) {
    return (...parameters) =>
      isKilled ? waitForever() : call(...parameters).finally(() => isKilled && waitForever());
  }

  function guardMethods(service) {
    return Object.fromEntries(
      Object.entries(service).map(([name, member]) => [
        name,
        typeof member === 'function' ? guardCall(member) : member,
      ]),
    );
  }

  function countStatement(call) {
    return (...parameters) => {
      remainingStatementCount -= 1;
      if (remainingStatementCount < 0) kill();
      return call(...parameters);
    };
  }

  function kill() {
    if (isKilled) return;
    isKilled = true;
    runtime.dispose();
    services.sqlConnection.execAsync('ROLLBACK').catch(() => undefined);
  }

  const sqlConnection = guardMethods(services.sqlConnection);
  const runtime = await createAppRuntime({
    ...services,
    fetch: guardCall(services.fetch),
    healthStore: guardMethods(services.healthStore),
    secureStorage: guardMethods(services.secureStorage),
    openSqlConnection: async () => ({
      ...sqlConnection,
      execAsync: countStatement(sqlConnection.execAsync),
      runAsync: countStatement(sqlConnection.runAsync),
    }),
  });

  return {
    runtime,
    kill,
    isKilled: () => isKilled,
    killAfterStatements(statementCount) {
      remainingStatementCount = statementCount;
    },
  };
}
