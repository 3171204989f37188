/** A failure of the device's own files. `code` is disk-full, damaged or cannot-share. */
export class FileError extends Error {
  constructor(code, options) {
    super(code, options);
    this.name = 'FileError';
    this.code = code;
  }
}
