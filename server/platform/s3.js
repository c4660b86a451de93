import { Client } from 'minio';

import { OperatorError } from './errors.js';

// The library would otherwise size an upload's parts, and its buffer, for a file of terabytes.
const PART_BYTES = 16 * 1024 * 1024;

/** Failures carry the codes that a folder's would. */
function failLikeAFolder(error) {
  throw Object.assign(error, { code: error.code === 'NoSuchKey' ? 'ENOENT' : 'EIO' });
}

export function connectToBucket(s3Url) {
  const { protocol, hostname, port, username, password, pathname, searchParams } = new URL(s3Url);
  const client = new Client({
    endPoint: hostname,
    port: Number(port),
    useSSL: protocol === 'https:',
    accessKey: decodeURIComponent(username),
    secretKey: decodeURIComponent(password),
    region: searchParams.get('region') ?? 'us-east-1',
    partSize: PART_BYTES,
    // Its retries print plain lines into the log, and the apps retry by themselves.
    retryOptions: { disableRetry: true },
  });
  return { client, bucket: pathname.slice(1) };
}

/** The file store's methods over a bucket of a self-hosted S3-protocol server. */
export async function openS3Store(s3Url) {
  const { client, bucket } = connectToBucket(s3Url);
  try {
    if (!(await client.bucketExists(bucket))) await client.makeBucket(bucket);
  } catch (error) {
    throw new OperatorError(`S3_URL: cannot use the bucket "${bucket}" (${error.code ?? error.message}).`);
  }

  return {
    write: (key, content) =>
      new Promise((resolve, reject) => {
        // The library does not listen for a stream's failure, which would end the process.
        const body = ArrayBuffer.isView(content) ? Buffer.from(content) : content.on('error', reject);
        client.putObject(bucket, key, body).catch(failLikeAFolder).then(resolve, reject);
      }),
    read: (key, range) =>
      client
        .getPartialObject(bucket, key, range?.start ?? 0, range ? range.end - range.start + 1 : 0)
        .catch(failLikeAFolder),
    async remove(key) {
      await client.removeObject(bucket, key);
      // The parts of a write that was cut short stay in the bucket, unlisted, until they are asked to go.
      if (await client.findUploadId(bucket, key)) await client.removeIncompleteUpload(bucket, key);
    },
    keys: async () => (await client.listObjectsV2(bucket).toArray()).map(({ name }) => name),
  };
}
