import useActionMenu from '@app/hooks/useActionMenu';
import { pickPhotos, takePhoto } from '@app/modules/camera';
import type { PickedFile } from '@app/modules/pickedFile.types';

/** Asks for the camera or the library, and gives the photo, if the user comes back with one. */
export default function usePhotoSource(): (
  title: string,
) => Promise<PickedFile | undefined> {
  const choose = useActionMenu();
  return async title => {
    const pick = await choose({
      title,
      options: [
        { label: 'Take photo', value: 'camera' },
        { label: 'Choose photo', value: 'library' },
      ],
    });
    if (!pick) return undefined;
    return (await (pick === 'camera' ? takePhoto() : pickPhotos()))[0];
  };
}
