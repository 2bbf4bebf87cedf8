import { createDriveErrorResponse } from '@/dev/cloud/fakeDriveApi';
import { createCodedError } from '@/dev/codedError';
import { createCloudFixture } from '@/tests/fixtures/cloud';

const createFixture = () => createCloudFixture('android');

test('creates no second file after the response to a create was lost', async () => {
  const { network, directory, listFiles } = await createFixture();
  network.setFault('cloud', 'loseResponse');
  await directory.writeFile('a.json', '{}').catch(() => undefined);
  network.setFault('cloud', null);

  await directory.writeFile('a.json', '{}');

  expect(listFiles()).toHaveLength(1);
});

test('deletes every file that has the name', async () => {
  const { cloud, directory, listFiles } = await createFixture();
  cloud.putFile({ id: '1', name: 'a.json', content: '' });
  cloud.putFile({ id: '2', name: 'a.json', content: '' });
  cloud.putFile({ id: '3', name: 'b.json', content: '' });

  await directory.deleteFile('a.json');

  expect(listFiles()).toMatchObject([{ id: '3' }]);
});

test('counts a 404 on delete as removed', async () => {
  const { driveApi, directory } = await createFixture();
  jest
    .spyOn(driveApi, 'handleRequest')
    .mockReturnValueOnce({ status: 200, body: { files: [{ id: '1', name: 'a.json' }] } });

  await expect(directory.deleteFile('a.json')).resolves.toBeUndefined();
});

test('escapes a quote in a searched name', async () => {
  const { directory, listFiles } = await createFixture();
  await directory.writeFile("a'b.json", '1');

  await directory.writeFile("a'b.json", '2');

  expect(listFiles()).toMatchObject([{ content: '2' }]);
});

test('lists files beyond the first page', async () => {
  const { cloud, directory } = await createFixture();
  for (let index = 0; index < 2001; index += 1) {
    cloud.putFile({ name: `${index}.json`, content: '' });
  }

  await expect(directory.listFiles()).resolves.toHaveLength(2001);
});

test('renews an expired token without a new sign-in', async () => {
  const { cloudProvider, directory } = await createFixture();
  cloudProvider.expireToken();

  await expect(directory.listFiles()).resolves.toEqual([]);
});

test('serializes the token requests of concurrent calls', async () => {
  const { directory } = await createFixture();

  await expect(Promise.all([directory.listFiles(), directory.listFiles()])).resolves.toEqual([
    [],
    [],
  ]);
});

test.each([
  [401, 'authError', 'reconnect'],
  [403, 'insufficientPermissions', 'reconnect'],
  [403, 'rateLimitExceeded', 'retry'],
  [403, 'userRateLimitExceeded', 'retry'],
  [429, 'rateLimitExceeded', 'retry'],
  [500, 'backendError', 'retry'],
  [400, 'badRequest', 'rejected'],
  [403, 'storageQuotaExceeded', 'rejected'],
])('classifies %d %s as %s', async (status, reason, kind) => {
  const { driveApi, directory } = await createFixture();
  driveApi.handleRequest = () => createDriveErrorResponse(status, reason);

  await expect(directory.writeFile('a.json', '{}')).rejects.toMatchObject({ kind });
});

test('says so when the Drive is full', async () => {
  const { cloud, directory } = await createFixture();
  cloud.controls.setState({ fault: 'full' });

  await expect(directory.writeFile('a.json', '{}')).rejects.toMatchObject({
    userMessage: expect.stringContaining('Google Drive is full'),
  });
});

test.each(['captivePortal', 'redirect'])(
  'does not count the response of a %s as sent',
  async (fault) => {
    const { network, directory } = await createFixture();
    network.setFault('cloud', fault);

    await expect(directory.writeFile('a.json', '{}')).rejects.toMatchObject({ kind: 'retry' });
  },
);

test.each([
  ['getTokens', 'invalid_grant', 'reconnect'],
  ['getTokens', 'Cannot attempt recovery auth because app is not in foreground.', 'reconnect'],
  ['12501', 'Sign in action cancelled', 'reconnect'],
  ['7', 'NETWORK_ERROR', 'retry'],
  ['10', 'DEVELOPER_ERROR', 'rejected'],
])('classifies the token error %s "%s" as %s', async (code, message, kind) => {
  const { cloudProvider, directory } = await createFixture();
  cloudProvider.getAccessToken = () => Promise.reject(createCodedError(code, message));

  await expect(directory.listFiles()).rejects.toMatchObject({ kind });
});

test('asks to reconnect after a sign-out', async () => {
  const { fileStore, directory } = await createFixture();
  await fileStore.disconnect();

  await expect(directory.listFiles()).rejects.toMatchObject({ kind: 'reconnect' });
});

test('labels the connection with the email address', async () => {
  const { fileStore } = await createFixture();

  await expect(fileStore.connect()).resolves.toMatchObject({ label: 'alex.rower@example.com' });
});

test('fails to connect when the Drive scope is declined', async () => {
  const { cloudProvider, fileStore } = await createFixture();
  cloudProvider.signIn = async () => ({
    email: 'alex.rower@example.com',
    grantedScopes: ['email'],
  });

  await expect(fileStore.connect()).rejects.toMatchObject({ kind: 'reconnect' });
});

test('resolves to null when the sign-in is cancelled', async () => {
  const { cloudProvider, fileStore } = await createFixture();
  cloudProvider.signIn = async () => null;

  await expect(fileStore.connect()).resolves.toBeNull();
});
