import { createCodedError } from '@/dev/codedError';
import { createCloudFixture } from '@/tests/fixtures/cloud';

beforeEach(() => jest.useFakeTimers());

test('asks to reconnect while iCloud is unavailable', async () => {
  const { cloud, directory } = await createCloudFixture('ios');
  cloud.controls.setState({ isSignedOut: true });

  await expect(directory.writeFile('a.json', '{}')).rejects.toMatchObject({ kind: 'reconnect' });
});

test('explains how to sign in when a connection fails', async () => {
  const { cloud, fileStore } = await createCloudFixture('ios');
  cloud.controls.setState({ isSignedOut: true });

  await expect(fileStore.connect()).rejects.toMatchObject({
    userMessage: expect.stringContaining('Sign in to iCloud'),
  });
});

test.each([
  ['ERR_DIRECTORY_NOT_FOUND', 'reconnect'],
  ['ERR_WRITE_ERROR', 'retry'],
  ['ERR_FILE_NOT_DOWNLOADABLE', 'retry'],
])('classifies %s as %s', async (code, kind) => {
  const { cloudProvider, directory } = await createCloudFixture('ios');
  cloudProvider.writeFile = () => Promise.reject(createCodedError(code));

  await expect(directory.writeFile('a.json', '{}')).rejects.toMatchObject({ kind });
});

test("downloads another device's file although the first request fails", async () => {
  const { cloud, cloudProvider, directory } = await createCloudFixture('ios');
  cloud.putFile({ name: 'a.json', content: '{}' });
  jest
    .spyOn(cloudProvider, 'startDownload')
    .mockRejectedValueOnce(createCodedError('ERR_FILE_NOT_DOWNLOADABLE'));

  const content = directory.readFile('a.json');
  await jest.advanceTimersByTimeAsync(1000);

  await expect(content).resolves.toBe('{}');
});

test('stops waiting for a download after a minute', async () => {
  const { directory } = await createCloudFixture('ios');

  const result = directory.readFile('a.json').catch((error) => error);
  await jest.advanceTimersByTimeAsync(60_000);

  await expect(result).resolves.toMatchObject({ kind: 'retry' });
});
