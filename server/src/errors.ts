const STATUS_BY_CODE = {
  VALIDATION_FAILED: 400,
  INVALID_CODE: 400,
  UNAUTHENTICATED: 401,
  FORBIDDEN: 403,
  MEMBER_DEACTIVATED: 403,
  SUBSCRIPTION_READ_ONLY: 403,
  NOT_FOUND: 404,
  ALREADY_MEMBER: 409,
  DUPLICATE_NAME: 409,
  LAST_ADMIN: 409,
  VISIT_ALREADY_EXISTS: 409,
  VISIT_NOT_EDITABLE: 409,
  VISIT_ANONYMIZED: 409,
  INVALID_TRANSITION: 409,
  HOST_CHANGE_FORBIDDEN: 409,
  BILLING_NOT_CONFIGURED: 409,
  PAYLOAD_TOO_LARGE: 413,
  UNSUPPORTED_MEDIA_TYPE: 415,
  INVALID_REFERENCE: 422,
  PHOTO_REQUIRED: 422,
  REASON_REQUIRED: 422,
  EXPECTED_AT_IN_PAST: 422,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  EMAIL_UNAVAILABLE: 503,
  SERVICE_UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_CODE;
export const ERROR_CODES = Object.keys(STATUS_BY_CODE) as [ErrorCode, ...ErrorCode[]];

interface ErrorDetails {
  /** Field path to a technical description of what is wrong with it. */
  fields?: Record<string, string>;
  /** Who made the change that this request conflicts with. */
  actorId?: string;
}

/** A refusal that the client receives. `message` must hold no personal data. `cause` is logged. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.statusCode = STATUS_BY_CODE[code];
  }

  toJSON() {
    return { statusCode: this.statusCode, code: this.code, message: this.message, ...this.details };
  }
}

export function requireFound<Row>(row: Row | null | undefined, description: string): Row {
  if (row === null || row === undefined)
    throw new ApiError('NOT_FOUND', `${description} does not exist`);
  return row;
}
