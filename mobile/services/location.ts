import { roundCoordinate, type Point } from '@social-plans/core';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

const PATIENCE_MS = 15_000;

/** Where the device is. Unless asked for, the exact position never leaves this function. */
export async function locateDevice(
  precision: 'rough' | 'exact' = 'rough',
): Promise<Point | 'denied' | 'unavailable'> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if ((await requestForegroundPermissionsAsync()).status !== 'granted') return 'denied';
    // Indoors a fix may never come, and the library has no timeout.
    const { coords } = await Promise.race([
      getCurrentPositionAsync({ accuracy: precision === 'exact' ? Accuracy.High : Accuracy.Low }),
      new Promise<never>((_, reject) => (timer = setTimeout(reject, PATIENCE_MS))),
    ]);
    if (precision === 'exact') return { lat: coords.latitude, lng: coords.longitude };
    return { lat: roundCoordinate(coords.latitude), lng: roundCoordinate(coords.longitude) };
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
