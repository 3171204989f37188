import { files } from './files';

/** One of the app's private files, as `FormData` takes it. */
export const formFile = async (path, name, type) => ({
  uri: (await files.open(path)).uri,
  name,
  type,
});
