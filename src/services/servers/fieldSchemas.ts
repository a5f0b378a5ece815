/** The rule of each server field. Each schema takes typed text, and yields the stored value. */
import { IPv4, IPv6 } from 'ipaddr.js';
import { z } from 'zod';

const MAX_NAME_LENGTH = 60;
const MAX_PORT = 65_535;
/** RFC 1035. */
const MAX_DNS_NAME_LENGTH = 253;
/** `LOGIN_NAME_MAX` on Linux. */
const MAX_USERNAME_LENGTH = 256;
/** A longer tag does not fit a phone's filter row. */
const MAX_TAG_LENGTH = 30;
const MAX_TAG_COUNT = 20;

/** Underscores are not legal in a hostname, but resolvers accept them and internal names have them. */
const DNS_LABEL_PATTERN = /^(?!-)[\w-]{0,62}\w$/;
const MAC_ADDRESS_PATTERNS = [
  /^[\da-f]{2}([:. -]?)[\da-f]{2}(\1[\da-f]{2}){4}$/i,
  // Cisco and HPE switches print three groups of four.
  /^[\da-f]{4}([.-])[\da-f]{4}\1[\da-f]{4}$/i,
];
/** Zero-width and direction marks, which come along when text is copied from a chat or a page. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '');
}

function isDnsName(text: string): boolean {
  const name = text.replace(/\.$/, '');
  const labels = name.split('.');
  return (
    name.length <= MAX_DNS_NAME_LENGTH &&
    labels.every(label => DNS_LABEL_PATTERN.test(label)) &&
    // A numeric last label means a mistyped IP address, such as 192.0.2.300.
    !/^\d+$/.test(labels[labels.length - 1])
  );
}

function isHostname(text: string): boolean {
  return isDnsName(text) || IPv4.isValidFourPartDecimal(text) || IPv6.isValid(text);
}

/** `arp` on macOS omits leading zeros, as in 0:0:5e:0:53:1a. */
function padMacOctets(text: string): string {
  return text
    .split(':')
    .map(octet => (octet.length === 1 ? `0${octet}` : octet))
    .join(':');
}

function formatMacAddress(text: string): string | null {
  return (
    text
      .toUpperCase()
      .match(/[\dA-F]{2}/g)
      ?.join(':') ?? null
  );
}

/** Tags are lowercase, so that "Web" and "web" are one tag. */
export function splitTags(text: string): string[] {
  const tags = text.split(',').map(tag => tag.trim().toLowerCase());
  return [...new Set(tags.filter(tag => tag !== ''))];
}

/** Shortens a generated name to a valid one. */
export function truncateName(name: string, suffix: string = ''): string {
  return [...name].slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix;
}

const cleanTextSchema = z.string().overwrite(removeInvisibleCharacters).trim();

export const nameSchema = z
  .string()
  .trim()
  .refine(
    name => name !== '' && [...name].length <= MAX_NAME_LENGTH,
    `Name must be 1 to ${MAX_NAME_LENGTH} characters.`,
  );

export const hostnameSchema = cleanTextSchema
  .toLowerCase()
  .overwrite(text => text.replace(/^\[(.+)\]$/, '$1'))
  .min(1, 'Enter a hostname or an IP address.')
  .refine(isHostname, 'Hostname must be a valid DNS name or IP address.');

export const portSchema = cleanTextSchema
  .refine(
    text => /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_PORT,
    `Port must be between 1 and ${MAX_PORT}.`,
  )
  .transform(Number);

export const usernameSchema = cleanTextSchema
  .min(1, 'Enter a username.')
  .max(MAX_USERNAME_LENGTH, `Username must be at most ${MAX_USERNAME_LENGTH} characters.`);

export const macAddressSchema = cleanTextSchema
  .overwrite(padMacOctets)
  .refine(
    text => text === '' || MAC_ADDRESS_PATTERNS.some(pattern => pattern.test(text)),
    'MAC address must be six hex pairs, such as 00:00:5E:00:53:1A.',
  )
  .transform(formatMacAddress);

export const broadcastSchema = cleanTextSchema
  .refine(
    text => text === '' || IPv4.isValidFourPartDecimal(text),
    'Broadcast address must be an IPv4 address, such as 192.168.1.255.',
  )
  .transform(text => text || null);

export const tagsSchema = z
  .string()
  .transform(splitTags)
  .refine(tags => tags.length <= MAX_TAG_COUNT, `Use at most ${MAX_TAG_COUNT} tags.`)
  .refine(
    tags => tags.every(tag => [...tag].length <= MAX_TAG_LENGTH),
    `Each tag must be at most ${MAX_TAG_LENGTH} characters.`,
  );
