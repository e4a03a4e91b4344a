// SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown), then Node's socket errors.
const UNAVAILABLE_CODE = /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)/;
// pg raises these without a code of their own.
const UNAVAILABLE_MESSAGE =
  /^Connection terminated|when trying to connect$|is not queryable$|not currently accepting connections$/;

export function isDatabaseUnavailable(error: Error & { code?: string }): boolean {
  return UNAVAILABLE_CODE.test(error.code ?? '') || UNAVAILABLE_MESSAGE.test(error.message);
}
