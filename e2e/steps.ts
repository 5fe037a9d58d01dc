import { expect } from '@playwright/test';

/** Presses the button in front: a dialog's comes after the screen's. */
export const press = (page, name) =>
  page.getByRole('button', { name, exact: true }).last().click();

export const openTab = (page, name) =>
  page.getByRole('tab', { name, exact: true }).click();

export const shown = (page, text) =>
  page.getByText(text).filter({ visible: true });

export const see = (page, text) =>
  expect(shown(page, text).first()).toBeVisible();

export async function chooseCsv(page, text) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  await (
    await chooser
  ).setFiles({
    name: 'units.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}
