import { expect, type FileChooser, type Page } from '@playwright/test';

/** The administrator's roster screens, in Korean. */
export function rosterPage(page: Page) {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).last();
  const sheets = page.getByRole('dialog');
  return {
    button,
    field: (name: string) => page.getByLabel(name, { exact: true }).last(),
    open: (place: string) => page.getByRole('link', { name: place, exact: true }).click(),
    tick: (name: string | RegExp) =>
      page.getByRole('checkbox', { name, exact: true }).last().click(),
    pick: (name: string | RegExp) => page.getByRole('radio', { name, exact: true }).click(),
    select: async (label: string, option: string) => {
      await button(new RegExp(`^${label}: `)).click();
      await sheets.last().getByRole('button', { name: option, exact: true }).click();
    },
    chooseFile: async (file: Parameters<FileChooser['setFiles']>[0]) => {
      const chooser = page.waitForEvent('filechooser');
      await button('파일 고르기').click();
      await (await chooser).setFiles(file);
    },
    /** Submits a sheet's form, and waits until it has closed. */
    save: async (label = '저장') => {
      const submit = sheets.getByRole('button', { name: label, exact: true });
      await submit.click();
      await expect(submit).toBeHidden();
    },
  };
}
