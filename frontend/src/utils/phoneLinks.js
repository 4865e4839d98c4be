/** Links that open the dialer or a messenger. `phone` is in E.164. */

export function buildCallUrl(phone) {
  return `tel:${phone}`;
}

/**
 * @param {'whatsapp' | 'sms'} options.channel
 * @param {'ios' | 'android'} options.platform
 */
export function buildMessageUrl({ channel, platform, phone, text }) {
  const encodedText = encodeURIComponent(text);
  if (channel === 'whatsapp') {
    return `https://wa.me/${phone.replace('+', '')}?text=${encodedText}`;
  }
  const bodySeparator = platform === 'ios' ? '&' : '?';
  return `sms:${phone}${bodySeparator}body=${encodedText}`;
}
