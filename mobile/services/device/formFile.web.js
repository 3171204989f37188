import { readBlob } from './files';

export const formFile = async (path, name, type) =>
  new File([await readBlob(path)], name, { type });
