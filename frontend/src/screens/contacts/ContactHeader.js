import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HeaderTitle, IconButton, ScreenHeader } from '../../components';
import { getCurrentRank } from '../../domain/contactSummary';
import { joinDetails } from '../../utils/text';
import ContactAvatar from '../shared/ContactAvatar';
import { useContactActions } from '../shared/useContactActions';

const AVATAR_SIZE = 60;

/** The header of Contact detail. `children` go under the name. */
export default function ContactHeader({ contact, onOpenMenu, children }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const { callContact, messageContact } = useContactActions();

  const actions = [
    {
      icon: 'create-outline',
      label: t('common:edit'),
      onPress: () => navigation.navigate('ContactForm', { id: contact.id }),
    },
    { icon: 'ellipsis-horizontal', label: t('common:moreActions'), onPress: onOpenMenu },
  ];

  return (
    <ScreenHeader onBack={navigation.goBack} actions={actions}>
      <HeaderTitle
        leading={<ContactAvatar contact={contact} size={AVATAR_SIZE} isOnHeader />}
        title={contact.name}
        subtitle={joinDetails([t(`common:contactType.${contact.type}`), getCurrentRank(contact)])}
        trailing={
          <>
            <IconButton
              variant="headerFilled"
              icon="call"
              size={20}
              label={t('actions.call')}
              onPress={() => callContact(contact)}
            />
            <IconButton
              variant="headerFilled"
              icon="chatbubble"
              size={20}
              label={t('actions.message')}
              onPress={() => messageContact(contact)}
            />
          </>
        }
      />
      {children}
    </ScreenHeader>
  );
}
