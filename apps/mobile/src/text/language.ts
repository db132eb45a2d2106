import { create } from 'zustand';
import { deviceStore } from '@/platform/encrypted-store';
import { declareLanguage, deviceLanguage } from '@/platform/locale';

export type Language = 'ko' | 'en';
export type Texts<Words> = Record<Language, Words>;

export const LANGUAGE_NAMES: Texts<string> = { ko: '한국어', en: 'English' };

const useChoice = create<{ language: Language }>(() => ({
  language: deviceLanguage().startsWith('ko') ? 'ko' : 'en',
}));
useChoice.subscribe(({ language }) => declareLanguage(language));

export const useLanguage = (): Language => useChoice().language;
export const currentLanguage = (): Language => useChoice.getState().language;

export async function chooseLanguage(language: Language): Promise<void> {
  useChoice.setState({ language });
  await deviceStore.set('language', language);
}

export async function restoreLanguage(): Promise<void> {
  const chosen = await deviceStore.get('language');
  useChoice.setState({ language: chosen === 'ko' || chosen === 'en' ? chosen : currentLanguage() });
}

/** One area's words. The type checker sees that both languages have all of them. */
export const defineText = <Words>(texts: { ko: Words; en: NoInfer<Words> }): Texts<Words> => texts;

export const useText = <Words>(texts: Texts<Words>): Words => texts[useLanguage()];

/** For code outside React. */
export const textNow = <Words>(texts: Texts<Words>): Words => texts[currentLanguage()];
