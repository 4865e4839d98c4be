import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { buildMarkContactedEdits } from '../../domain/markContacted';
import { getFirstName } from '../../domain/messageTemplates';
import { useBusinessStore } from '../../hooks/useBusinessStore';
import { useSaveWithFeedback } from '../../hooks/useSaveWithFeedback';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';

const OUTREACH_LIFETIME_MS = 2 * 60 * 60 * 1000;

/**
 * `trackOutreach(contact, kind)` records that the user just left to call or message `contact`. On return the
 * app offers `markContacted(contact)`, which logs an interaction of that kind.
 */
export function useMarkContacted() {
  const { t } = useTranslation('myDay');
  const { appState, clock, generateId } = useServices();
  const businessStore = useBusinessStore();
  const saveWithFeedback = useSaveWithFeedback();
  const showSnackbar = useSnackbar();
  const outreachesByContactIdRef = useRef(new Map());
  const contactToOfferRef = useRef(null);

  const trackOutreach = useCallback(
    (contact, kind) => {
      const expiresAtMs = clock.getTime() + OUTREACH_LIFETIME_MS;
      outreachesByContactIdRef.current.set(contact.id, { kind, expiresAtMs });
      contactToOfferRef.current = contact;
    },
    [clock],
  );

  const findRecentOutreach = useCallback(
    (contact) => {
      const outreach = outreachesByContactIdRef.current.get(contact.id);
      return outreach && clock.getTime() < outreach.expiresAtMs ? outreach : null;
    },
    [clock],
  );

  const markContacted = useCallback(
    (contact) => {
      if (contactToOfferRef.current?.id === contact.id) {
        contactToOfferRef.current = null;
      }
      const { edits, undoEdits } = buildMarkContactedEdits(businessStore.getState().records, {
        interactionId: generateId(),
        contactId: contact.id,
        kind: findRecentOutreach(contact)?.kind ?? 'call',
        now: clock.getTime(),
      });
      return saveWithFeedback(edits, {
        message: t('markedContacted', { name: getFirstName(contact.name) }),
        undoEdits,
      });
    },
    [businessStore, clock, findRecentOutreach, generateId, saveWithFeedback, t],
  );

  useEffect(() => {
    return appState.subscribeToForeground(() => {
      const contact = contactToOfferRef.current;
      contactToOfferRef.current = null;
      if (contact && findRecentOutreach(contact)) {
        showSnackbar({
          message: t('outreachQuestion', { name: getFirstName(contact.name) }),
          actions: [{ label: t('markContacted'), onPress: () => markContacted(contact) }],
        });
      }
    });
  }, [appState, findRecentOutreach, markContacted, showSnackbar, t]);

  return { markContacted, trackOutreach };
}
