import sharp from 'sharp';

/** A plain picture, still to be given a format: `await plainPicture().png().toBuffer()`. */
export function plainPicture(width = 64, height = 48, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function photoForm(bytes, id?) {
  const form = new FormData();
  if (id) form.append('id', id);
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** Uploads a small JPEG as this member of a test world, and returns its storageId. */
export async function uploadSample(member) {
  return (await member.post('/photos', photoForm(await plainPicture().jpeg().toBuffer()))).storageId;
}
