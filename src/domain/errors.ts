interface AppErrorOptions {
  /** Plain sentence shown to the user. `message` is technical and is never shown. */
  userMessage: string;
  cause?: unknown;
}

/** An expected failure. Callers branch on `code`; screens show `userMessage`. */
export class AppError<Code extends string = string> extends Error {
  readonly code: Code;
  readonly userMessage: string;

  constructor(code: Code, message: string, { userMessage, cause }: AppErrorOptions) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.userMessage = userMessage;
  }
}

export function hasErrorCode(error: unknown, code: string): error is AppError {
  return error instanceof AppError && error.code === code;
}

/** Returns the text to show for `error`, or `defaultMessage` when the error is not an `AppError`. */
export function getUserMessage(error: unknown, defaultMessage: string): string {
  return error instanceof AppError ? error.userMessage : defaultMessage;
}
