import { i18n } from '../../localization';

/** A failure of the device's own files: disk-full, damaged or cannot-share. */
export class FileError extends Error {
  constructor(code, options) {
    super(i18n.t(`viewer:errors.${code}`), options);
    this.name = 'FileError';
    this.code = code;
  }
}
