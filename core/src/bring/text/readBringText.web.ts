/**
 * Every web page loads core's index, and with it whatever the index exports. The app reads lists through
 * `previewOf` alone, so this sibling leaves the reader to the event page's script.
 */
export function readBringText(): never {
  throw new Error('In the web app, use previewOf from @social-plans/core/bring/text/previewRows');
}
