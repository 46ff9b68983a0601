/** An expected failure. The UI chooses its message by `code`; `message` is for developers. */
class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export default AppError;
