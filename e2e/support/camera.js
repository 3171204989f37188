import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import bwipjs from 'bwip-js';
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [640, 480];
const NO_COLOUR = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);

const folder = mkdtempSync(path.join(tmpdir(), 'camera-'));
process.on('exit', () => rmSync(folder, { recursive: true }));
let videos = 0;

/** A still video of a barcode, in the raw Y4M format that Chromium's fake camera plays. */
async function film(bcid, text) {
  const code = await bwipjs.toBuffer({ bcid, text, scale: 4, backgroundcolor: 'FFFFFF' });
  const brightness = await sharp({
    create: { width: WIDTH, height: HEIGHT, channels: 3, background: 'white' },
  })
    .composite([{ input: code }])
    .extractChannel(0)
    .raw()
    .toBuffer();
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  const file = path.join(folder, `${(videos += 1)}.y4m`);
  writeFileSync(file, Buffer.concat([header, brightness, NO_COLOUR]));
  return file;
}

/** Chromium's arguments for a camera that points at a barcode. `bcid` is bwip-js's name for it. */
export const cameraShowing = async (bcid, text) => [
  '--use-fake-ui-for-media-stream',
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${await film(bcid, text)}`,
];

export const CAMERA_DENIED = [
  '--use-fake-ui-for-media-stream=deny',
  '--use-fake-device-for-media-stream',
];
