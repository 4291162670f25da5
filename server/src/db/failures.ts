function codeOf(error: unknown): string {
  return String((error as { code?: unknown } | null)?.code);
}

export function isDeadlock(error: unknown): boolean {
  return codeOf(error) === '40P01';
}

export function isDuplicate(error: unknown): boolean {
  return /^(23505|SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY))$/.test(codeOf(error));
}

const OUTAGE_CODE =
  /^(SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY)|ENOSPC|EDQUOT|EROFS|ECONN|EPIPE|ETIMEDOUT|08|53|57P|40P01)/;
// pg gives these failures no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a conn)/;

/** The storage is full or out of reach, so the same request can succeed later. */
export function isOutage(error: unknown): boolean {
  return OUTAGE_CODE.test(codeOf(error)) || (error instanceof Error && OUTAGE_MESSAGE.test(error.message));
}
