import escapeHtml from 'escape-html';

/** An element that holds plain text. */
export const element = (tag: string, text: string | number = ''): string =>
  `<${tag}>${escapeHtml(String(text))}</${tag}>`;
