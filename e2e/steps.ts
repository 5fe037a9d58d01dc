import { expect } from '@playwright/test';

/** A dialog's control comes after the screen's. */
const inFront = locator => locator.filter({ visible: true }).last();

/** Any button whose name holds this one. */
export const button = (page, name) =>
  inFront(page.getByRole('button', { name }));

export const exactButton = (page, name) =>
  inFront(page.getByRole('button', { name, exact: true }));

export const field = (page, name) =>
  inFront(page.getByLabel(name, { exact: true }));

export const press = (page, name) => exactButton(page, name).click();

export const openTab = (page, name) =>
  page.getByRole('tab', { name, exact: true }).click();

export const shown = (page, text) =>
  page.getByText(text).filter({ visible: true });

export const see = (page, text, options = {}) =>
  expect(shown(page, text).first()).toBeVisible(options);

export async function chooseFiles(page, buttonName, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles(files);
}

export const choosePhoto = (page, buttonName, buffer, name = 'photo.jpg') =>
  chooseFiles(page, buttonName, { name, mimeType: 'image/jpeg', buffer });

export const chooseCsv = (page, text) =>
  chooseFiles(page, 'Choose a file', {
    name: 'units.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
