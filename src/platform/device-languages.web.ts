// expo-localization also formats a number in each locale, which delays startup.
export const getDeviceLanguages = () => navigator.languages.map((tag) => tag.split('-')[0]);
