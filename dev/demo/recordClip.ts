import { join } from 'node:path';
import sharp from 'sharp';
import { transcodeVideo } from '../../server/src/media/videoTranscode';
import { runFfmpeg } from '../server/videos';

export const CLIP_DURATION_SEC = 36;

const FRAME_RATE = 8;
const FRAMES_PER_REP = 16;

/** Draws a stick figure on a bar. `lift` goes from 0 (hanging) to 1 (chin over the bar). */
function drawFrame(lift: number): string {
  const shoulderY = 132 - 46 * lift;
  const elbowY = 103 + 2 * lift;
  const elbowOffset = 24 + 16 * lift;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="360" height="340" stroke-linecap="round" stroke-linejoin="round">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#6f9cc9"/><stop offset="1" stop-color="#e8a06c"/></linearGradient>
    <rect width="360" height="340" fill="url(#sky)"/>
    <circle cx="300" cy="240" r="34" fill="#ffe2a8"/>
    <path d="M0 262q70-44 150-8t210-6v92H0Z" fill="#5a6b5e"/>
    <rect y="296" width="360" height="44" fill="#26302c"/>
    <g fill="none" stroke="#151718">
      <path d="M100 300V62M260 300V62M100 74h160" stroke-width="6"/>
      <path d="M148 74L${180 - elbowOffset} ${elbowY}L166 ${shoulderY}h28L${180 + elbowOffset} ${elbowY}L212 74" stroke-width="10"/>
      <path d="M173 ${shoulderY + 56}l1 80M187 ${shoulderY + 56}l-1 80" stroke-width="12"/>
    </g>
    <path d="M163 ${shoulderY - 3}h34l-6 58h-22Z" fill="#8dc28a" stroke="#8dc28a" stroke-width="4"/>
    <circle cx="180" cy="${shoulderY - 21}" r="13" fill="#151718"/>
    <text x="180" y="323" text-anchor="middle" font-family="sans-serif" font-size="13" letter-spacing="3" fill="#9da2a9">DEMO</text>
  </svg>`;
}

/** Writes the served variants of a drawn clip to `outputDirectory`, and returns their names. */
export async function renderRecordClip(outputDirectory: string): Promise<string[]> {
  for (let index = 0; index < FRAMES_PER_REP; index++) {
    const lift = (1 + Math.cos((2 * Math.PI * index) / FRAMES_PER_REP)) / 2;
    await sharp(Buffer.from(drawFrame(lift)))
      .jpeg({ quality: 95 })
      .toFile(join(outputDirectory, `${index}.jpg`));
  }
  const clipPath = join(outputDirectory, 'clip.mp4');
  await runFfmpeg(
    [
      ['-loop', '1', '-framerate', String(FRAME_RATE), '-i', join(outputDirectory, '%d.jpg')],
      ['-t', String(CLIP_DURATION_SEC), '-c:v', 'libx264', '-preset', 'ultrafast', clipPath],
    ].flat(),
  );
  return transcodeVideo(clipPath, outputDirectory);
}
