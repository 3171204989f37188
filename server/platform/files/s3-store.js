import { createReadStream } from 'node:fs';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadObjectCommand,
  ListObjectsV2Command,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { InputError } from '../errors.js';
import { ATTEMPTS, resumableStream, sendStream } from './s3-transfers.js';

// A download holds its socket for as long as its reader likes, so none may queue behind others.
const SOCKETS = { keepAlive: true, maxSockets: Infinity };

/** `url` is `s3://bucket` or `s3://bucket/prefix`. The client reads the usual `AWS_*` settings. */
export function createS3Store({ url, region, selfHosted }) {
  const { hostname: Bucket, pathname } = new URL(url);
  const Prefix = `${pathname}/`.replace(/\/+/g, '/').slice(1);
  const client = new S3Client({
    region,
    forcePathStyle: selfHosted,
    // Not every compatible store reads the trailing checksums that the client adds by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Its warning that a stream is not retried would be wrong here, and no line of JSON.
    logger: { debug() {}, info() {}, warn() {}, error() {} },
    maxAttempts: ATTEMPTS,
    requestHandler: {
      connectionTimeout: 5000,
      socketTimeout: 60_000,
      httpAgent: SOCKETS,
      httpsAgent: SOCKETS,
    },
  });
  const at = (fileKey) => ({ Bucket, Key: Prefix + fileKey });
  return {
    place: (temporary, { fileKey, bytes }) =>
      sendStream(() => {
        const Body = createReadStream(temporary);
        return client
          .send(new PutObjectCommand({ ...at(fileKey), Body, ContentLength: bytes }))
          .finally(() => Body.destroy());
      }),
    check: () =>
      client.send(new ListObjectsV2Command({ Bucket, Prefix, MaxKeys: 1 })).catch((error) => {
        throw new InputError(
          `The bucket "${Bucket}" cannot be read (${error.code ?? error.name}). Create it if need be, and check FILES_URL, AWS_ENDPOINT_URL, AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY.`,
        );
      }),
    read: (fileKey) =>
      resumableStream((Range) => client.send(new GetObjectCommand({ ...at(fileKey), Range }))),
    has: (fileKey) =>
      client.send(new HeadObjectCommand(at(fileKey))).then(
        () => true,
        (error) => (error.name === 'NotFound' ? false : Promise.reject(error)),
      ),
    remove: (fileKey) => client.send(new DeleteObjectCommand(at(fileKey))),
    async *keys() {
      for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix })) {
        const names = (page.Contents ?? []).map(({ Key }) => Key.slice(Prefix.length));
        yield* names.filter((name) => /^[0-9a-f]{64}$/.test(name));
      }
    },
    close: () => client.destroy(),
  };
}
