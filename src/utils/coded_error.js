/** An error that callers tell apart by `code`. */
export class CodedError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'CodedError';
    this.code = code;
  }
}

/** Whether a decoder refused its bytes as damaged, or as a newer release's. */
export function isDecodingError({code}) {
  return code === 'corrupt' || code === 'newerVersion';
}
