import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

// The library would wait for ever under a roof.
const TIMEOUT_MS = 15_000;

/** Resolves to `{ lat, lng }`, or to `{ problem }`: `denied`, `unavailable` or `slow`. */
export async function findLocation() {
  let timer;
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return { problem: 'denied' };
    const { coords } = await Promise.race([
      getCurrentPositionAsync({ accuracy: Accuracy.High }),
      new Promise((resolve) => (timer = setTimeout(resolve, TIMEOUT_MS, {}))),
    ]);
    return coords ? { lat: coords.latitude, lng: coords.longitude } : { problem: 'slow' };
  } catch {
    return { problem: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
