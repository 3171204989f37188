import { i18n } from '../../localization';
import { FileError } from '../device/fileError';

/** `status` and `code` are set only when our own server answered; `message` is fit to show. */
export class ApiError extends Error {
  constructor({
    status = null,
    code = null,
    message = i18n.t('errors.unreachable'),
    ...body
  } = {}) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.body = body;
  }

  /** The server understood and said no, so the same request would fail again. */
  get refused() {
    return this.status >= 400 && this.status < 500 && this.status !== 429;
  }
}

export const isExplained = (error) => error instanceof ApiError || error instanceof FileError;

export const messageOf = (error) =>
  isExplained(error) ? error.message : i18n.t('errors.unexpected');
