import { router, type Href } from 'expo-router';

/** Back, or Home for a page that was opened by its link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A `?next=` as one of our own pages: anyone can write such a link, so it must not lead off the app. */
export function ownPage(next: string | undefined): Href {
  return (next && /^\/(?![/\\])[\w\-/?=&%.]*$/.test(next) ? next : '/') as Href;
}
