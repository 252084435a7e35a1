import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';

import type { ReactElement } from 'react';

import { createRasterizer } from './rasterize';

const FRAME_RATE = 30;

const IMAGEMAGICK_ARGUMENTS = {
  rgba: ['-define', 'png:color-type=6'],
  rgb: ['-alpha', 'off', '-define', 'png:color-type=2'],
  indexed: ['+dither', '-colors', '255'],
};

export interface PngImage {
  svg: ReactElement;
  format: keyof typeof IMAGEMAGICK_ARGUMENTS;
  /** Defaults to the width of the SVG's viewBox. */
  widthPx?: number;
}

interface Video {
  width: number;
  height: number;
  durationSec: number;
  renderFrame: (timeSec: number) => ReactElement;
}

export function writePng(outputPath: string, { svg, format, widthPx }: PngImage): void {
  execFileSync(
    'convert',
    ['png:-', '-strip', ...IMAGEMAGICK_ARGUMENTS[format], '-quality', '90', outputPath],
    { input: createRasterizer(svg, widthPx).render().asPng() },
  );
}

function* generateFrames({ durationSec, renderFrame }: Video): Generator<Buffer> {
  for (let frameIndex = 0; frameIndex < durationSec * FRAME_RATE; frameIndex += 1) {
    yield createRasterizer(renderFrame(frameIndex / FRAME_RATE)).render().pixels;
  }
}

export async function writeVideo(outputPath: string, video: Video): Promise<void> {
  const ffmpegArguments = [
    ['-y', '-loglevel', 'error'],
    ['-f', 'rawvideo', '-pixel_format', 'rgba', '-framerate', String(FRAME_RATE)],
    ['-video_size', `${video.width}x${video.height}`, '-i', '-'],
    // Explicit colour tags keep the video's background equal to the app's on every decoder.
    ['-vf', 'scale=out_color_matrix=bt709:flags=accurate_rnd,format=yuv420p'],
    ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1'],
    ['-c:v', 'libx264', '-preset', 'slow', '-tune', 'animation', '-crf', '30', '-level', '4.0'],
    ['-an', '-movflags', '+faststart', outputPath],
  ].flat();
  const ffmpeg = spawn('ffmpeg', ffmpegArguments, { stdio: ['pipe', 'inherit', 'inherit'] });
  await Promise.all([pipeline(generateFrames(video), ffmpeg.stdin), once(ffmpeg, 'close')]);
  if (ffmpeg.exitCode !== 0) {
    throw new Error(`ffmpeg exited with code ${ffmpeg.exitCode} while writing ${outputPath}`);
  }
}
