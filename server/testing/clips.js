import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import sharp from 'sharp';

const RIFF_HEADER_BYTES = 20;

/** A lossy WebP is one VP8 key frame in a wrapper, so sharp can make a playable clip with no video encoder. */
async function toKeyFrame(image) {
  const webp = await image.removeAlpha().webp({ quality: 75, effort: 1 }).toBuffer();
  return webp.subarray(RIFF_HEADER_BYTES, RIFF_HEADER_BYTES + webp.readUInt32LE(RIFF_HEADER_BYTES - 4));
}

/** A clip of sharp pipelines, all `width` by `height`, spread over `seconds`. */
export async function clipOf(images, { width, height, seconds, rotation, tags = {}, quickTime = false }) {
  const output = new Output({
    format: new (quickTime ? MovOutputFormat : Mp4OutputFormat)(),
    target: new BufferTarget(),
  });
  const track = new EncodedVideoPacketSource('vp8');
  output.addVideoTrack(track, { rotation });
  output.setMetadataTags(tags);
  await output.start();

  const duration = seconds / images.length;
  const decoderConfig = { codec: 'vp8', codedWidth: width, codedHeight: height };
  for (const [index, image] of images.entries()) {
    await track.add(new EncodedPacket(await toKeyFrame(image), 'key', index * duration, duration), { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}

export function plainClip({ seconds = 1, width = 64, height = 48, ...options } = {}) {
  const frames = ['teal', 'gold', 'coral', 'navy'].map((background) =>
    sharp({ create: { width, height, channels: 3, background } }),
  );
  return clipOf(frames, { width, height, seconds, ...options });
}
