// Renders the app's icons and splash picture from mobile/assets/mark.svg.
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { inProject } from './project';

const MARK = readFileSync(inProject('mobile/assets/mark.svg'), 'utf8');
const GROUND = `<linearGradient id="sage" x2="0" y2="1">
  <stop stop-color="#DDEBE0"/><stop offset="1" stop-color="#A6C9AE"/>
</linearGradient>`;

interface Picture {
  file: string;
  size: number;
  /** Left out, the picture has no ground. */
  corner?: number;
  scale?: number;
  mark?: string;
}

const PICTURES: Picture[] = [
  { file: 'assets/icon.png', size: 1024, corner: 0 },
  // Android crops to a circle of 61% of the width.
  { file: 'assets/adaptive-icon.png', size: 1024, scale: 0.7 },
  { file: 'assets/splash.png', size: 1024, scale: 0.85 },
  { file: 'assets/favicon.png', size: 96, corner: 220, scale: 1.2 },
  { file: 'public/apple-touch-icon.png', size: 180, corner: 0 },
  // Android shows only a notification icon's outline, so the light parts become holes.
  {
    file: 'assets/notification-icon.png',
    size: 96,
    scale: 1.35,
    mark: `<mask id="ink"><g filter="url(#flip)">${MARK}</g></mask>
      <filter id="flip"><feColorMatrix values="-3 0 0 0 1.2 -3 0 0 0 1.2 -3 0 0 0 1.2 0 0 0 1 0"/></filter>
      <rect width="1024" height="1024" fill="#FFFFFF" mask="url(#ink)"/>`,
  },
];

for (const { file, size, corner, scale = 1, mark = MARK } of PICTURES) {
  const ground =
    corner === undefined
      ? ''
      : `${GROUND}<rect width="1024" height="1024" rx="${corner}" fill="url(#sage)"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${ground}
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${mark}</g></svg>`;
  const picture = sharp(Buffer.from(svg)).resize(size);
  // The App Store refuses an icon with an alpha channel.
  if (corner === 0) picture.removeAlpha();
  await picture.png({ compressionLevel: 9 }).toFile(inProject(`mobile/${file}`));
}
