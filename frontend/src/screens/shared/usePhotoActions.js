import { useTranslation } from 'react-i18next';

import { PENDING_PHOTO_ID } from '../../domain/validation/photoField';
import { useBusinessStore } from '../../hooks/useBusinessStore';
import { useConfirm } from '../../hooks/useConfirm';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';

/** Returns the ActionSheet actions that replace or remove `photoId` by calling `onChange`. */
export function usePhotoActions(photoId, onChange) {
  const { t } = useTranslation('photos');
  const { linking, photoPicker } = useServices();
  const { photos } = useBusinessStore();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();

  async function offerSettings() {
    const isConfirmed = await confirm({
      title: t('cameraDenied.title'),
      message: t('cameraDenied.message'),
      confirmLabel: t('cameraDenied.confirm'),
      cancelLabel: t('cameraDenied.cancel'),
    });
    if (isConfirmed) {
      await linking.openSettings();
    }
  }

  async function replacePhoto(pickPhoto) {
    onChange(PENDING_PHOTO_ID);
    try {
      const { status, bytes } = await pickPhoto();
      onChange(status === 'picked' ? await photos.addDraft(bytes) : photoId);
      if (status === 'denied') {
        await offerSettings();
      }
    } catch (error) {
      console.warn('adding a photo failed', error);
      onChange(photoId);
      showSnackbar({ message: t('addFailed') });
    }
  }

  const pickActions = [
    { icon: 'camera-outline', label: t('take'), onPress: () => replacePhoto(photoPicker.takePhoto) },
    { icon: 'images-outline', label: t('choose'), onPress: () => replacePhoto(photoPicker.choosePhoto) },
  ];
  const removeAction = {
    icon: 'trash-outline',
    label: t('remove'),
    isDestructive: true,
    onPress: () => onChange(null),
  };
  return photoId ? [...pickActions, removeAction] : pickActions;
}
