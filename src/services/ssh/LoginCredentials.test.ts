import { buildServer } from '../../../test/support/buildServer';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { createCoreServices } from '../createCoreServices';
import { LoginCredentials } from './LoginCredentials';

/** Returns a function that answers one round. The password is "saved", and the user types "typed". */
async function createResponder() {
  const services = await createCoreServices(await createTestPlatform());
  const server = buildServer({ secretEnc: await services.storage.secrets.encryptSecret('saved') });
  const credentials = new LoginCredentials(server, services, async () => ['typed']);
  return (texts: string[], isEchoed = false) =>
    credentials.answerChallenge({
      name: '',
      instructions: '',
      prompts: texts.map(text => ({ text, isEchoed })),
    });
}

test.each([
  'Password: ',
  'Password for root@nas:',
  "root@nas's password: ",
  'Enter LDAP Password:',
])('answers "%s" with the saved password', async text => {
  const answerRound = await createResponder();

  expect(await answerRound([text])).toEqual(['saved']);
});

test.each([
  'Verification code: ',
  "One-time password (OATH) for `root': ",
  'New password: ',
  'Password & verification code: ',
])('asks the user for "%s"', async text => {
  const answerRound = await createResponder();

  expect(await answerRound([text])).toEqual(['typed']);
});

test('does not send the saved password to an echoed prompt', async () => {
  const answerRound = await createResponder();

  expect(await answerRound(['Password: '], true)).toEqual(['typed']);
});

test('does not send the saved password twice', async () => {
  const answerRound = await createResponder();
  await answerRound(['Password: ']);

  expect(await answerRound(['Password: '])).toEqual(['typed']);
});

test('keeps the order of the answers in a mixed round', async () => {
  const answerRound = await createResponder();

  expect(await answerRound(['Token: ', 'Password: '])).toEqual(['typed', 'saved']);
});
