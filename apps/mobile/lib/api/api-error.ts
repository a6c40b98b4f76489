import { onlineManager } from '@tanstack/react-query';
import type { ErrorBody } from '@wagabout/contract';
import { t } from 'i18next';

/** A call that did not succeed, in words that the owner can be shown. */
export class ApiError extends Error {
  /** Null when no reply came. */
  readonly status: number | null;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number | null, { code, message, fields = {} }: ErrorBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export function connectionError(code: 'offline' | 'unreachable'): ApiError {
  return new ApiError(null, { code, message: t(`common.errors.${code}`) });
}

/** Blames the phone's network when it has none, and otherwise the way to the server. */
export function noReplyError(): ApiError {
  return connectionError(onlineManager.isOnline() ? 'unreachable' : 'offline');
}

/** The server said no, so asking again would get the same answer. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status !== null && error.status < 500;
}

/** The server found the input invalid. */
export function isInvalid(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'invalid';
}

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : t('common.errors.unexpected');
}
