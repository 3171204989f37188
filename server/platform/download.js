import contentDisposition from 'content-disposition';

/** Sends a stream or Buffer as a download. With the default headers, no browser runs it as a page. */
export function sendDownload(reply, body, { mime, fileName, bytes }) {
  if (bytes != null) reply.header('content-length', bytes);
  // Node garbles Latin-1 in this header. The full name follows as `filename*`.
  const disposition = contentDisposition(fileName, { fallback: fileName.replace(/[^ -~]/g, '_') });
  return reply.type(mime).header('content-disposition', disposition).send(body);
}
