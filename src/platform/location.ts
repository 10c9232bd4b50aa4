import * as Location from 'expo-location';

export interface Fix {
  lat: number;
  lng: number;
  /** In milliseconds, by the phone's clock. */
  fixedAt: number;
}

/** Never asks for permission and never rejects: an SOS goes with or without coordinates. */
async function locate(read: () => Promise<Location.LocationObject | null>): Promise<Fix | null> {
  try {
    const { granted } = await Location.getForegroundPermissionsAsync();
    const position = granted ? await read() : null;
    if (!position) return null;
    const { latitude, longitude } = position.coords;
    return { lat: latitude, lng: longitude, fixedAt: position.timestamp };
  } catch {
    return null;
  }
}

export const lastKnownLocation = () => locate(() => Location.getLastKnownPositionAsync());

const FRESH = {
  accuracy: Location.Accuracy.High,
  // Only browsers read this. Without it, they may return a position of any age.
  maximumAge: 0,
  // Android's "turn on location" dialog would cover the SOS screen and suspend its timers.
  mayShowUserSettingsDialog: false,
};

/** Indoors this may never settle. */
export const freshLocation = () => locate(() => Location.getCurrentPositionAsync(FRESH));
