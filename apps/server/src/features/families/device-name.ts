// In order: most browsers also claim to be those below them.
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  Mac: /Mac/,
};
const BROWSERS = {
  KakaoTalk: /KAKAOTALK/i,
  Naver: /NAVER|Whale/,
  Samsung: /SamsungBrowser/,
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};

/** Enough for a person to tell their sign-ins apart, and none of the header's own text. */
export const deviceName = (userAgent = ''): string =>
  [SYSTEMS, BROWSERS]
    .flatMap((names) => Object.entries(names).find(([, mark]) => mark.test(userAgent))?.[0] ?? [])
    .join(' · ');
