import { buildMessageUrl } from './phoneLinks';

test.each([
  ['whatsapp', 'android', 'https://wa.me/12025550143?text=A%26B%20%231%25%0A%F0%9F%8C%9E'],
  ['sms', 'android', 'sms:+12025550143?body=A%26B%20%231%25%0A%F0%9F%8C%9E'],
  ['sms', 'ios', 'sms:+12025550143&body=A%26B%20%231%25%0A%F0%9F%8C%9E'],
])('encodes the text of a %s link on %s', (channel, platform, expected) => {
  expect(buildMessageUrl({ channel, platform, phone: '+12025550143', text: 'A&B #1%\n🌞' })).toBe(expected);
});
