import { object, string } from 'yup';

export const STATUS_BY_ERROR_CODE = {
  invalidRequest: 400,
  tokenRevoked: 401,
  paymentFailed: 402,
  notFound: 404,
  alreadyExists: 409,
  alreadySubscribed: 409,
  freeOfferUsed: 409,
  erased: 410,
  tooLarge: 413,
  rateLimited: 429,
  serverError: 500,
  paymentsUnavailable: 503,
  storageFull: 507,
} as const;

export type ApiErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = object({
  code: string()
    .oneOf(Object.keys(STATUS_BY_ERROR_CODE) as ApiErrorCode[])
    .required(),
  message: string().required(),
}).required();
