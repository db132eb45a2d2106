import { getLocales } from 'expo-localization';

export const deviceLanguage = (): string => getLocales()[0].languageTag;

/** Only a browser needs telling, for its screen reader. */
export const declareLanguage: (language: string) => void = () => undefined;
