import { HTTP_STATUS_BY_ERROR_CODE, type ErrorResponse } from '@photo-proof/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './api-error';
import { createErrorPage } from './error-page';
import { sendPage } from './send-page';

const MAX_REPORTED_ISSUE_COUNT = 5;

function describeValidationError({ validation = [], validationContext }: FastifyError): string {
  return validation
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ instancePath, message }) => {
      const field = [validationContext, ...instancePath.split('/')].filter(Boolean).join('.');
      return `${field}: ${message}`;
    })
    .join('; ');
}

export function toApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return new ApiError('invalid_request', describeValidationError(error));
  if (error.statusCode === 413) {
    return new ApiError(
      'payload_too_large',
      `body: exceeds the limit of ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  if (error.statusCode === 415)
    return new ApiError('unsupported_media_type', 'content-type: expected application/json');
  if (error.statusCode && error.statusCode < 500) return new ApiError('invalid_request', error.message);
  return new ApiError('internal_error', 'the server could not complete the request; retry it');
}

export function sendErrorPage(reply: FastifyReply, { code, headers }: ApiError): FastifyReply {
  return sendPage(reply.status(HTTP_STATUS_BY_ERROR_CODE[code]).headers(headers), createErrorPage(code));
}

/** A browser that navigated to the URL gets a page; every other client gets JSON. */
export function sendError(reply: FastifyReply, error: ApiError): FastifyReply {
  reply.removeHeader('content-disposition').removeHeader('content-range');
  if (reply.request.headers.accept?.startsWith('text/html')) return sendErrorPage(reply, error);

  const body: ErrorResponse = { error: { code: error.code, message: error.message } };
  return reply.status(HTTP_STATUS_BY_ERROR_CODE[error.code]).headers(error.headers).send(body);
}
