import { getLocales } from 'expo-localization';

/** The codes of the device's languages, such as `hi`, in order of preference. */
export const getDeviceLanguages = () => getLocales().map(({ languageCode }) => languageCode);
