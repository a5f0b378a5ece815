import { IPv4, IPv6 } from 'ipaddr.js';
import { z } from 'zod';
import { formatShellWord } from './runtimeCommands';

const MAX_PORT = 65_535;
const MAX_NAME_LENGTH = 128;
/** A name of 255 characters, a tag of 128 and a digest. */
const MAX_IMAGE_LENGTH = 512;
/** In UTF-8 this stays below Linux's limit of 128 KB an argument. */
const MAX_VALUE_LENGTH = 32_000;

/** `[registry[:port]/]repository[:tag][@digest]` */
const IMAGE_PATTERN =
  /^([a-zA-Z0-9][a-zA-Z0-9.-]*(:\d+)?\/)?[a-z0-9][a-z0-9._-]*(\/[a-z0-9][a-z0-9._-]*)*(:\w[\w.-]*)?(@sha\d+:[0-9a-f]{32,})?$/;
const HOST_BINDING_PATTERN = /^(?:([\d.]+):|\[(.+)\]:)?(\d+)$/;

function isPort(text: string): boolean {
  return /^[1-9]\d*$/.test(text) && Number(text) <= MAX_PORT;
}

/** Accepts `8080`, `127.0.0.1:8080` and `[::1]:8080`. */
function isHostBinding(text: string): boolean {
  const [, ipv4Address, ipv6Address, port = ''] = HOST_BINDING_PATTERN.exec(text) ?? [];
  return (
    isPort(port) &&
    (ipv4Address === undefined || IPv4.isValidFourPartDecimal(ipv4Address)) &&
    (ipv6Address === undefined || IPv6.isValid(ipv6Address))
  );
}

function isBlankPort(port: { host: string; container: string }): boolean {
  return port.host === '' && port.container === '';
}

function isBlankVariable(variable: { name: string; value: string }): boolean {
  return variable.name === '' && variable.value === '';
}

/** Reports each row whose key, unless it is empty, equals that of an earlier row. */
function rejectDuplicates<Row>(
  getKey: (row: Row) => string,
  fieldName: keyof Row,
  message: string,
): (rows: Row[], context: z.RefinementCtx) => void {
  return (rows, context) =>
    rows.map(getKey).forEach((key, index, keys) => {
      if (key !== '' && keys.indexOf(key) < index) {
        context.addIssue({ code: 'custom', path: [index, fieldName], message });
      }
    });
}

const portSchema = z
  .object({
    host: z.string().trim(),
    container: z.string().trim(),
    protocol: z.enum(['tcp', 'udp']),
  })
  .refine(port => isBlankPort(port) || isHostBinding(port.host), {
    path: ['host'],
    message: 'Enter a server port from 1 to 65535, such as 8080 or 127.0.0.1:8080.',
  })
  .refine(port => isBlankPort(port) || isPort(port.container), {
    path: ['container'],
    message: 'Enter a container port from 1 to 65535.',
  });

const variableSchema = z
  .object({
    name: z.string().trim(),
    value: z
      .string()
      .max(MAX_VALUE_LENGTH, 'A value can have at most 32,000 characters.')
      .refine(value => !value.includes('\0'), 'Remove the invisible null character.'),
  })
  .refine(variable => isBlankVariable(variable) || /^[A-Za-z_][\w.-]*$/.test(variable.name), {
    path: ['name'],
    message: 'Start the name with a letter, and use only letters, digits and _ . -',
  });

export const newContainerSchema = z.object({
  image: z
    .string()
    .trim()
    .min(1, 'Enter an image, such as nginx:1.27.')
    .refine(
      image => image.length <= MAX_IMAGE_LENGTH && IMAGE_PATTERN.test(image),
      'Use a lowercase image name with an optional tag, such as nginx:1.27.',
    ),
  name: z
    .string()
    .trim()
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`)
    .regex(
      /^([a-zA-Z0-9][\w.-]+)?$/,
      'Use two or more letters, digits or _ . - and start with a letter or digit.',
    ),
  ports: z
    .array(portSchema)
    .superRefine(
      rejectDuplicates(
        port => port.host && `${port.host}/${port.protocol}`,
        'host',
        'This server port is already in the list.',
      ),
    ),
  variables: z
    .array(variableSchema)
    .superRefine(
      rejectDuplicates(variable => variable.name, 'name', 'This variable is already in the list.'),
    ),
  restartPolicy: z.enum(['no', 'on-failure', 'unless-stopped', 'always']),
});

export type NewContainer = z.infer<typeof newContainerSchema>;

export const EMPTY_NEW_CONTAINER: NewContainer = {
  image: '',
  name: '',
  ports: [],
  variables: [],
  restartPolicy: 'no',
};

/**
 * Returns the shell code after the runtime's name, one option a line. Each value is one quoted word
 * that cannot start with a dash. Throws if `input` is invalid.
 */
export function buildRunArguments(input: NewContainer): string {
  const { image, name, ports, variables, restartPolicy } = newContainerSchema.parse(input);
  const lines = [
    ['run', '--detach'],
    ...(name === '' ? [] : [['--name', name]]),
    ...ports
      .filter(port => !isBlankPort(port))
      .map(port => ['--publish', `${port.host}:${port.container}/${port.protocol}`]),
    ...variables
      .filter(variable => !isBlankVariable(variable))
      .map(variable => ['--env', `${variable.name}=${variable.value}`]),
    ...(restartPolicy === 'no' ? [] : [['--restart', restartPolicy]]),
    ['--', image],
  ];
  return lines.map(words => words.map(formatShellWord).join(' ')).join(' \\\n  ');
}
