import { Avatar } from '../../components';

/** `contact` is undefined for a deleted contact. Other props go to Avatar. */
export default function ContactAvatar({ contact, ...avatarProps }) {
  if (!contact) {
    return <Avatar icon="person-outline" tone="gray" {...avatarProps} />;
  }
  return <Avatar name={contact.name} seed={contact.id} {...avatarProps} />;
}
