import { fileStore } from './fileStore';
import type { FileDescription } from './fileStore.types';
import { missingFile, safeFileName } from './fileStoreRules';

function saveAs(href: string, name: string): void {
  Object.assign(document.createElement('a'), {
    href,
    download: safeFileName(name),
  }).click();
}

export async function shareFile(
  key: string,
  { name }: FileDescription,
): Promise<void> {
  const uri = await fileStore.uri(key);
  if (!uri) throw missingFile();
  saveAs(uri, name);
}

export async function shareFiles(
  files: (FileDescription & { key: string })[],
): Promise<void> {
  for (const file of files) await shareFile(file.key, file);
}

export async function shareText(text: string, title: string): Promise<void> {
  saveAs(
    `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`,
    `${title}.txt`,
  );
}
