const SOCKET_ERROR_CODE = /^E(CONN[A-Z]+|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;
/** SQLSTATE: connection exception, insufficient resources, operator intervention, a standby. */
const UNAVAILABLE_SQL_STATE = /^(08...|53...|57...|25006|25P03)$/;
/** node-postgres gives its own connection errors no code. */
const DRIVER_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** Whether `error` reports an outage of PostgreSQL, as opposed to a defect in the server. */
export function isDatabaseUnavailableError(error: Error & { code?: string }): boolean {
  const { code = '', message } = error;
  return (
    SOCKET_ERROR_CODE.test(code) ||
    UNAVAILABLE_SQL_STATE.test(code) ||
    DRIVER_ERROR_MESSAGE.test(message)
  );
}
