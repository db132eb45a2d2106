import type * as Twin from './locale';

export const deviceLanguage: typeof Twin.deviceLanguage = () => navigator.language;

export const declareLanguage: typeof Twin.declareLanguage = (language) => {
  document.documentElement.lang = language;
};
