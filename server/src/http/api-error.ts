/** An error whose status, code and message are safe to send to the client. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export class NotFoundError extends ApiError {
  constructor(resourceName: string) {
    super(404, 'not_found', `${resourceName} not found`);
  }
}

const MAX_SUMMARY_FIELD_COUNT = 5;

export class ValidationError extends ApiError {
  /** `fields` maps a dotted field path to its message. */
  constructor(fields: Record<string, string>) {
    const summary = Object.entries(fields)
      .slice(0, MAX_SUMMARY_FIELD_COUNT)
      .map(([path, message]) => `${path}: ${message}`)
      .join('; ');
    super(400, 'invalid_input', summary, fields);
  }
}
