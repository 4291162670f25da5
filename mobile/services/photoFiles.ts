// Photos that wait to be sent. They are kept with the app's documents, because the system may empty its cache.
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const folder = (): Directory => new Directory(Paths.document, 'uploads');
const fileOf = (id: string): File => new File(folder(), `${id}.jpg`);

export async function keepPhotoFile(id: string, shrunk: string): Promise<void> {
  folder().create({ idempotent: true });
  new File(shrunk).move(fileOf(id));
}

export async function removePhotoFile(id: string): Promise<void> {
  const file = fileOf(id);
  if (file.exists) file.delete();
}

export async function formPartOf(id: string): Promise<Blob | undefined> {
  const { exists, uri, name } = fileOf(id);
  // React Native's FormData streams a file that is described like this.
  return exists ? ({ uri, name, type: 'image/jpeg' } as unknown as Blob) : undefined;
}

export async function forgetShownPhotos(): Promise<void> {
  await Image.clearDiskCache();
}
