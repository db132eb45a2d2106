import type { Page } from '@playwright/test';

/** The HTML that the page hands to the print dialog after `press`. */
export async function printedBy(page: Page, press: () => Promise<void>): Promise<string> {
  // The frame that holds it goes again as soon as the dialog has closed.
  const watch = await page.evaluateHandle(() => ({
    html: new Promise<string>((resolve) => {
      new MutationObserver(() => {
        const frame = document.querySelector<HTMLIFrameElement>('iframe[srcdoc]');
        if (frame) resolve(frame.srcdoc);
      }).observe(document.body, { childList: true });
    }),
  }));
  await press();
  return watch.evaluate(({ html }) => html);
}
