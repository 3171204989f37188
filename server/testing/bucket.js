import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import { skipWithout } from './needs.js';

export const needsS3 = () => ({
  skip: skipWithout(process.env.TEST_S3_URL, 'an S3 store at TEST_S3_URL'),
});

/**
 * Gives the settings that lead a command to an empty place in the store, and nowhere else. All tests
 * share one bucket, since the store has room for only a dozen.
 */
export async function createBucket() {
  const { origin, username, password } = new URL(process.env.TEST_S3_URL);
  const Bucket = 'tests';
  const client = new S3Client({
    endpoint: origin,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId: username, secretAccessKey: password },
  });
  await client
    .send(new CreateBucketCommand({ Bucket }))
    .catch((error) => assert.match(error.name, /^BucketAlready/))
    .finally(() => client.destroy());
  return {
    FILES_URL: `s3://${Bucket}/${randomUUID()}`,
    AWS_ACCESS_KEY_ID: username,
    AWS_SECRET_ACCESS_KEY: password,
    AWS_ENDPOINT_URL: origin,
    AWS_EC2_METADATA_DISABLED: 'true',
  };
}
