import { buildProvider } from '../../../../test/support/buildProvider';
import { buildEndpointUrl } from './baseUrl';
import { PROVIDER_PRESETS } from './presets';
import {
  applyPreset,
  createProviderForm,
  createProviderFormSchema,
  type ProviderForm,
} from './providerForm';

const SAVED_PROVIDER = buildProvider('https://llm.example.com/v1', { apiKeyEnc: 'ciphertext' });

function parseForm(changes: Partial<ProviderForm>) {
  const form = { ...createProviderForm(SAVED_PROVIDER), keepsSavedKey: false, ...changes };
  const { data, error } = createProviderFormSchema(SAVED_PROVIDER).safeParse(form);
  return { ...data, problem: error?.issues[0].message };
}

test.each([
  ['https://llm.example.com', 'https://llm.example.com/v1'],
  ['https://llm.example.com/', 'https://llm.example.com/v1'],
  ['\ufeff  HTTPS://LLM.Example.com:443/V1/ \r\n', 'https://llm.example.com/v1'],
  ['https://llm.example.com//v1/chat/completions', 'https://llm.example.com/v1'],
  ['llm.example.com', 'https://llm.example.com/v1'],
  ['http://nas.local:11434/api/generate', 'http://nas.local:11434/v1'],
  ['192.168.1.20:11434', 'http://192.168.1.20:11434/v1'],
  ['https://llm.example.com/v1beta/openai/', 'https://llm.example.com/v1beta/openai'],
])('normalizes the base URL %j', (baseUrl, expected) => {
  expect(parseForm({ baseUrl }).baseUrl).toBe(expected);
});

test('appends /v1 to the path of an Anthropic gateway', () => {
  const form = parseForm({
    kind: 'anthropic',
    apiKey: 'key',
    baseUrl: 'https://llm.example.com/anthropic',
  });

  expect(form.baseUrl).toBe('https://llm.example.com/anthropic/v1');
});

test('puts the endpoint path before the query of a base URL', () => {
  expect(buildEndpointUrl('https://llm.example.com/gpt?api-version=1', '/models', 'after=a')).toBe(
    'https://llm.example.com/gpt/models?api-version=1&after=a',
  );
});

test.each([
  '10.0.0.5',
  '172.16.4.1',
  '127.0.0.1',
  '100.101.1.2',
  '[fd00::1]',
  'gpu.LOCAL',
  'gpu-box',
])('accepts plain HTTP to %s', host => {
  expect(parseForm({ baseUrl: `http://${host}:8000` }).problem).toBeUndefined();
});

test.each(['nas.lan', 'llm.example.com', '192.0.2.1', '10.0.0.5.example.com', '[2001:db8::1]'])(
  'explains that iOS blocks plain HTTP to %s',
  host => {
    expect(parseForm({ baseUrl: `http://${host}` }).problem).toMatch(/iOS blocks plain HTTP/);
  },
);

test.each(['', 'ftp://gpu', 'http://', 'http://gpu:70000', 'http://my server'])(
  'rejects the base URL %j',
  baseUrl => {
    expect(parseForm({ baseUrl }).problem).toMatch(/Enter an address/);
  },
);

test('rejects credentials in the base URL', () => {
  expect(parseForm({ baseUrl: 'https://me:secret@llm.example.com' }).problem).toMatch(
    /use the API key field/,
  );
});

test('requires an API key for a hosted provider', () => {
  expect(parseForm({ kind: 'openai' }).problem).toBe('Enter your API key.');
});

test('cleans up a pasted API key', () => {
  expect(parseForm({ apiKey: ' Bearer abc123\r\n' }).apiKey).toBe('abc123');
});

test('rejects an API key that would add a header', () => {
  expect(parseForm({ apiKey: 'abc\r\nX-Other: 1' }).problem).toMatch(/no spaces/);
});

test('keeps the saved key when only the path changes', () => {
  expect(
    parseForm({ keepsSavedKey: true, baseUrl: 'https://llm.example.com/v2' }).problem,
  ).toBeUndefined();
});

test.each(['https://other.example.com/v1', 'https://llm.example.com:8443/v1'])(
  'asks for the key again for %s',
  baseUrl => {
    expect(parseForm({ keepsSavedKey: true, baseUrl }).problem).toMatch(/enter the API key again/);
  },
);

test('clears a typed key when a preset changes the address', () => {
  const form = { ...createProviderForm(), apiKey: 'openai-key' };

  expect(applyPreset(form, PROVIDER_PRESETS.openai, PROVIDER_PRESETS.anthropic)).toMatchObject({
    label: 'Anthropic',
    apiKey: '',
  });
});
