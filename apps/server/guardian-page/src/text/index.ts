import { recall, remember } from '../storage.ts';
import { en } from './en.ts';
import { ko } from './ko.ts';
import { vi } from './vi.ts';
import { zh } from './zh.ts';

const TEXTS = { ko, en, vi, zh };
type Language = keyof typeof TEXTS;

export const LANGUAGE_NAMES: Record<Language, string> = {
  ko: '한국어',
  en: 'English',
  vi: 'Tiếng Việt',
  zh: '中文',
};

const isSpoken = (code: string | null): code is Language => Object.keys(TEXTS).includes(code ?? '');

const preferred = [recall('family.language'), ...navigator.languages.map((tag) => tag.slice(0, 2))];

export let language = preferred.find(isSpoken) ?? 'en';
/** The words of the present language. */
export let t = TEXTS[language];

export function switchLanguage(chosen: string): void {
  if (!isSpoken(chosen)) return;
  language = chosen;
  t = TEXTS[chosen];
  remember('family.language', chosen);
}
