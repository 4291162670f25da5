import type { Upload } from '@social-plans/core/contract';
import sharp from 'sharp';
import type { Caller } from '../api';

const SCENES = [
  { sky: '#BFE3F5', sun: '#FFE9A8', hill: '#5E9B6F', lake: '#6FB1D1' },
  { sky: '#F9C9A0', sun: '#F2784B', hill: '#6B5B7B', lake: '#C98B8B' },
  { sky: '#26335C', sun: '#F3F3E0', hill: '#16203C', lake: '#3A4C80' },
  { sky: '#E4ECE6', sun: '#FFFFFF', hill: '#8FAE98', lake: '#B5CFD1' },
];

function drawLake({ sky, sun, hill, lake }: (typeof SCENES)[number], index: number): Promise<Buffer> {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <rect width="1200" height="900" fill="${sky}"/>
    <circle cx="${380 + 150 * index}" cy="280" r="90" fill="${sun}"/>
    <path d="M0 600V480L260 300L520 520L820 360L1200 540V600Z" fill="${hill}"/>
    <rect y="600" width="1200" height="300" fill="${lake}"/>
  </svg>`;
  return sharp(Buffer.from(drawing)).jpeg().toBuffer();
}

/** These guests take turns to add a few drawn lakes to an event. */
export async function lakePhotos(url: string, eventId: string, guests: Caller[]): Promise<void> {
  for (const [index, scene] of SCENES.entries()) {
    const { token, call } = guests[index % guests.length]!;
    const body = new FormData();
    body.append('file', new Blob([new Uint8Array(await drawLake(scene, index))]), 'lake.jpg');
    const reply = await fetch(`${url}/photos`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}` },
      body,
    });
    await call(`POST /events/${eventId}/photos`, { storageId: ((await reply.json()) as Upload).storageId });
  }
}
