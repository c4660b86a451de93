import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { openS3Store } from '../server/platform/s3.js';
import { eventually } from '../server/testing/eventually.js';
import { freePorts } from './ports.js';

const SERVICES = ['master', 'volume', 'filer', 's3'];
const [KEY, SECRET] = ['tests', 'only-on-loopback'];

/** A SeaweedFS of its own, as an S3-protocol store: on loopback, in a temporary folder, checking signatures. */
export async function startSeaweed() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'seaweed-'));
  const portFlags = SERVICES.flatMap((service) => [`${service}.port`, `${service}.port.grpc`]);
  const ports = await freePorts(portFlags.length);
  const flags = {
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    s3: true,
    's3.port.iceberg': 0,
    // Each test has a bucket, and each bucket takes several volumes.
    'volume.max': 1000,
    'volume.minFreeSpace': '100MiB',
    'filer.localSocket': path.join(folder, 'filer.sock'),
    's3.localSocket': path.join(folder, 's3.sock'),
    ...Object.fromEntries(portFlags.map((flag, index) => [flag, ports[index]])),
  };
  const weed = spawn('weed', ['server', ...Object.entries(flags).map(([flag, value]) => `-${flag}=${value}`)], {
    cwd: folder,
    env: { PATH: process.env.PATH, AWS_ACCESS_KEY_ID: KEY, AWS_SECRET_ACCESS_KEY: SECRET },
    stdio: 'ignore',
  });
  const exited = once(weed, 'exit');
  async function remove() {
    weed.kill('SIGKILL');
    await exited;
    fs.rmSync(folder, { recursive: true });
    // These have no setting.
    for (const service of SERVICES) {
      fs.rmSync(`/tmp/seaweedfs-${service}-grpc-${flags[`${service}.port.grpc`]}.sock`, { force: true });
    }
  }

  const url = `http://${KEY}:${SECRET}@127.0.0.1:${flags['s3.port']}/`;
  try {
    await eventually(async () => (await openS3Store(`${url}ready`)).write('ready', Buffer.from('Ready')), 120);
  } catch (error) {
    await remove();
    throw error;
  }
  return { url, remove };
}
