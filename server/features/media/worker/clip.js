import fs from 'node:fs';

import { Conversion, CustomSource, Input, MP4, Mp4OutputFormat, Output, QTFF, StreamTarget } from 'mediabunny';

import { isClipTooLong } from '../../../../rules/media.js';

/** Copies the picture and the sound into a new MP4, and so leaves behind every tag and track that holds a location. */
export async function cleanClip(source, targetFd) {
  const input = new Input({
    formats: [MP4, QTFF],
    source: new CustomSource({ getSize: () => source.size, read: source.read, prefetchProfile: 'fileSystem' }),
  });
  try {
    const video = await input.getPrimaryVideoTrack();
    if (!video) return { refusal: 'type' };
    const seconds = await input.computeDuration();
    if (isClipTooLong(seconds)) return { refusal: 'length' };

    const write = ({ data, position }) => void fs.writeSync(targetFd, data, 0, data.length, position);
    const conversion = await Conversion.init({
      input,
      output: new Output({
        format: new Mp4OutputFormat({ fastStart: false }),
        target: new StreamTarget(new WritableStream({ write }), { chunked: true }),
      }),
      tracks: 'primary',
      copy: { mode: 'forced', shiftTolerance: Infinity },
      tags: {},
      showWarnings: false,
    });
    if (!conversion.utilizedTracks.includes(video)) return { refusal: 'type' };
    await conversion.execute();

    const [width, height] = [await video.getDisplayWidth(), await video.getDisplayHeight()];
    return { width, height, durationSec: Math.max(1, Math.round(seconds)) };
  } finally {
    input.dispose();
  }
}
