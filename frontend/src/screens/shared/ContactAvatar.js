import { Avatar } from '../../components';
import { usePhotoSource } from '../../hooks/usePhotoSource';

/** `contact` is undefined for a deleted contact. Other props go to Avatar. */
export default function ContactAvatar({ contact, ...avatarProps }) {
  const source = usePhotoSource(contact?.photoId);
  if (!contact) {
    return <Avatar icon="person-outline" tone="gray" {...avatarProps} />;
  }
  return <Avatar name={contact.name} seed={contact.id} source={source} {...avatarProps} />;
}
