import { useNavigation } from '@react-navigation/native';

import {
  type Document,
  fileNameOf,
} from '@home-equipment/data/entities/document';

import { useDevice, usePropertyAccess } from '@app/data';
import useActionMenu from '@app/hooks/useActionMenu';
import useConfirm from '@app/hooks/useConfirm';
import useToast from '@app/hooks/useToast';
import { shareFiles } from '@app/modules/share';

import { roleOf } from '../roleOf';
import { titleOf } from '../wording';

interface DocumentMenu {
  open(document: Document): Promise<void>;
  share(document: Document): Promise<void>;
}

/** Offers what the user may do with a document of this property. A failure shows as a toast. */
export default function useDocumentMenu(
  propertyId: string,
  onDeleted?: () => void,
): DocumentMenu {
  const device = useDevice();
  const navigation = useNavigation();
  const access = usePropertyAccess(propertyId);
  const choose = useActionMenu();
  const confirm = useConfirm();
  const toast = useToast();
  const report = (error: Error): void =>
    toast(error.message, { tone: 'danger' });

  async function share(document: Document): Promise<void> {
    const file = await device.downloads.open(document, 'original');
    if (!file) throw new Error('This file has not been uploaded yet.');
    await shareFiles(
      (file.pages ?? [file]).map(({ key, mime }, index) => {
        const name = fileNameOf({ ...document, mime });
        const numbered = name.replace(/(\.\w+)?$/, ` ${index + 1}$&`);
        return { key, mime, name: file.pages ? numbered : name };
      }),
    );
  }

  async function remove(document: Document): Promise<void> {
    const role = await roleOf(device, document);
    const isSure = await confirm({
      title: `Delete “${titleOf(document)}”?`,
      message: `${role ? `This is ${role}. ` : ''}It is deleted for everyone. This cannot be undone.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isSure) return;
    await device.delete('document', document.id);
    onDeleted?.();
  }

  async function open(document: Document): Promise<void> {
    const options = [
      { label: 'Share', value: 'share' },
      { label: 'Rename or move', value: 'update' },
      { label: 'Delete', value: 'delete', destructive: true },
    ] as const;
    const choice = await choose({
      title: titleOf(document),
      options: options.filter(
        ({ value }) =>
          value === 'share' || access?.can(value, 'document', document),
      ),
    });
    if (choice === 'share') await share(document);
    if (choice === 'delete') await remove(document);
    if (choice === 'update')
      navigation.navigate('EditDocument', { documentId: document.id });
  }

  return {
    open: document => open(document).catch(report),
    share: document => share(document).catch(report),
  };
}
