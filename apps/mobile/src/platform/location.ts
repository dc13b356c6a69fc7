import {
  Accuracy,
  getCurrentPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const TIMEOUT_MS = 30_000;

export type LocationFailure = 'denied' | 'timeout' | 'unavailable';
export interface Position {
  latitude: number;
  longitude: number;
  accuracy: number | null;
}

// Without maximumAge, a browser answers with the place where it was last asked.
const options = { accuracy: Accuracy.High, maximumAge: 0 };

/** Asks for permission if need be, then takes one reading. */
export async function readPosition(): Promise<Position | LocationFailure> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { status } = await requestForegroundPermissionsAsync();
    if (status !== PermissionStatus.GRANTED) return 'denied';
    return await Promise.race([
      getCurrentPositionAsync(options).then(({ coords }) => coords),
      new Promise<'timeout'>((resolve) => {
        timer = setTimeout(() => resolve('timeout'), TIMEOUT_MS);
      }),
    ]);
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
