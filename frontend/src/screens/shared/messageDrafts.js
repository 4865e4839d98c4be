import { fillTemplate, findTemplate, getFirstName } from '../../domain/messageTemplates';

/** `t` reads the `messages` namespace. Without a `reason`, the template is a plain greeting. */
export function getDefaultTemplateText(reason, t) {
  return t(`defaultTemplates.${reason ?? 'greeting'}`);
}

export function getTemplateText(records, reason, t) {
  return findTemplate(records, reason)?.text ?? getDefaultTemplateText(reason, t);
}

export function formatDraft(
  templateText,
  { contact, productName, amount, time },
  { formatCurrency, formatTime },
) {
  return fillTemplate(templateText, {
    name: getFirstName(contact.name),
    product: productName,
    amount: amount && formatCurrency(amount),
    time: time && formatTime(time),
  });
}
