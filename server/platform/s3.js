import { Client } from 'minio';

import { OperatorError } from './errors.js';

// The library would otherwise size an upload's parts, and its buffer, for a file of terabytes.
const PART_BYTES = 16 * 1024 * 1024;

/** The file store's methods over a bucket of a self-hosted S3-protocol server. */
export async function openS3Store(s3Url) {
  const { protocol, hostname, port, username, password, pathname, searchParams } = new URL(s3Url);
  const bucket = pathname.slice(1);
  const client = new Client({
    endPoint: hostname,
    port: Number(port),
    useSSL: protocol === 'https:',
    accessKey: decodeURIComponent(username),
    secretKey: decodeURIComponent(password),
    region: searchParams.get('region') ?? 'us-east-1',
    partSize: PART_BYTES,
  });

  try {
    if (!(await client.bucketExists(bucket))) await client.makeBucket(bucket);
  } catch (error) {
    throw new OperatorError(`S3_URL: cannot use the bucket "${bucket}" (${error.code ?? error.message}).`);
  }

  return {
    write: (key, content) =>
      client.putObject(bucket, key, ArrayBuffer.isView(content) ? Buffer.from(content) : content),
    read: (key, range) =>
      client
        .getPartialObject(bucket, key, range?.start ?? 0, range ? range.end - range.start + 1 : 0)
        .catch((error) => {
          throw error.code === 'NoSuchKey' ? Object.assign(error, { code: 'ENOENT' }) : error;
        }),
    remove: (key) => client.removeObject(bucket, key),
    keys: async () => (await client.listObjectsV2(bucket).toArray()).map(({ name }) => name),
  };
}
