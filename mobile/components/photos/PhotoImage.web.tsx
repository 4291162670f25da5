import type { ImageProps } from 'expo-image';
import { lazy, Suspense, useEffect, type ComponentType, type ReactNode } from 'react';

function Undownloaded({ onError }: ImageProps): null {
  useEffect(() => {
    // `lazy` remembers a failure for good, so the next try gets a new one.
    Image = lazy(download);
    onError?.({ error: 'The script for photos could not be fetched.' });
  }, [onError]);
  return null;
}

function download(): Promise<{ default: ComponentType<ImageProps> }> {
  return import('expo-image').then(
    (library) => ({ default: library.Image }),
    () => ({ default: Undownloaded }),
  );
}

let Image = lazy(download);

/** expo-image, fetched with the first photo, because every avatar would otherwise put it into the first script. */
export function PhotoImage(props: ImageProps): ReactNode {
  return (
    <Suspense>
      <Image {...props} />
    </Suspense>
  );
}
