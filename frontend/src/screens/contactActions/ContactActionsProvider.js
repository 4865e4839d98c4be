import { useMemo, useState } from 'react';

import { usePreference } from '../../hooks/usePreference';
import { ContactActionsContext } from '../shared/useContactActions';
import ChannelSheet from './ChannelSheet';
import { useContactLinks } from './useContactLinks';
import { useMarkContacted } from './useMarkContacted';
import { useSnoozeContact } from './useSnoozeContact';

/** Provides useContactActions, and asks which messenger to use before the first message. */
export default function ContactActionsProvider({ children }) {
  const [channel, setChannel] = usePreference('messageChannel');
  const [pendingMessage, setPendingMessage] = useState(null);
  const { markContacted, trackOutreach } = useMarkContacted();
  const { callContact, openDraft } = useContactLinks({ onOpened: trackOutreach });
  const snoozeContact = useSnoozeContact();

  const actions = useMemo(() => {
    function messageContact(contact, details = {}) {
      const message = { contact, ...details };
      return channel ? openDraft(channel, message) : setPendingMessage(message);
    }
    return { callContact, messageContact, markContacted, snoozeContact };
  }, [callContact, channel, markContacted, openDraft, snoozeContact]);

  async function handleChannelSelect(selectedChannel) {
    await setChannel(selectedChannel);
    await openDraft(selectedChannel, pendingMessage);
  }

  return (
    <ContactActionsContext value={actions}>
      {children}
      <ChannelSheet
        isVisible={pendingMessage !== null}
        onSelect={handleChannelSelect}
        onClose={() => setPendingMessage(null)}
      />
    </ContactActionsContext>
  );
}
