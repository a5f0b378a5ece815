import {
  broadcastSchema,
  hostnameSchema,
  macAddressSchema,
  nameSchema,
  portSchema,
  tagsSchema,
} from './fieldSchemas';

test.each([
  ['nas', 'nas'],
  [' Web-01.Example.com\u200b ', 'web-01.example.com'],
  ['db_1.internal.', 'db_1.internal.'],
  ['192.0.2.1', '192.0.2.1'],
  ['[2001:DB8::1]', '2001:db8::1'],
  ['fe80::1%en0', 'fe80::1%en0'],
])('accepts the hostname %j', (text, expected) => {
  expect(hostnameSchema.parse(text)).toBe(expected);
});

test.each([
  '',
  'two words',
  '-web',
  'web-',
  'a..b',
  '192.0.2.300',
  '192.0.2',
  '192.0.2.010',
  '2001:db8:::1',
  'a'.repeat(64),
  'web;reboot',
])('rejects the hostname %j', text => {
  expect(hostnameSchema.safeParse(text).success).toBe(false);
});

test.each(['1', ' 22 ', '65535'])('accepts the port %j', text => {
  expect(portSchema.parse(text)).toBe(Number(text));
});

test.each(['', '0', '65536', '-22', '22.5', '1e3', '0x16'])('rejects the port %j', text => {
  expect(portSchema.safeParse(text).error?.issues[0].message).toBe(
    'Port must be between 1 and 65535.',
  );
});

test.each([
  '00:00:5E:00:53:1A',
  '00-00-5e-00-53-1a',
  '0000.5e00.531a',
  '00.00.5e.00.53.1a',
  ' 00005e00531A ',
  '0:0:5e:0:53:1a',
])('normalises the MAC address %j', text => {
  expect(macAddressSchema.parse(text)).toBe('00:00:5E:00:53:1A');
});

test.each(['00:00:5E:00:53', '00:00:5E:00:53:1A:FF', '00:00:5E:00:53:1G', '0:000:5E:00:53:1A'])(
  'rejects the MAC address %j',
  text => {
    expect(macAddressSchema.safeParse(text).success).toBe(false);
  },
);

test('stores an empty broadcast address as null', () => {
  expect(broadcastSchema.parse(' ')).toBeNull();
});

test.each(['192.0.2', 'nas.example.com', 'ff02::1'])('rejects the broadcast address %j', text => {
  expect(broadcastSchema.safeParse(text).success).toBe(false);
});

test('counts an emoji as one character of a name', () => {
  expect(nameSchema.safeParse('🚀'.repeat(60)).success).toBe(true);
});

test.each(['  ', 'a'.repeat(61)])('rejects the name %j', text => {
  expect(nameSchema.safeParse(text).success).toBe(false);
});

test('merges tags that differ in case or spacing', () => {
  expect(tagsSchema.parse('Web, web ,, eu west,')).toEqual(['web', 'eu west']);
});
