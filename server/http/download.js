import contentDisposition from 'content-disposition';

/** Sends a stream or Buffer as a download. With the default headers, no browser runs it as a page. */
export function sendDownload(reply, body, { mime, fileName, bytes }) {
  if (bytes != null) reply.header('content-length', bytes);
  return reply.type(mime).header('content-disposition', contentDisposition(fileName)).send(body);
}
