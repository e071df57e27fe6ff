import {
  EVENT_EMITTER_METHODS,
  installNativeModules,
} from '../support/nativeModules';

const PICKED_URI = 'content://documents/1';

let base64ByPath;
let fileSystem;
let shareModule;
let files;

beforeEach(() => {
  base64ByPath = new Map([
    [PICKED_URI, Buffer.from('読書📚').toString('base64')],
  ]);
  const listPaths = prefix =>
    [...base64ByPath.keys()].filter(path => path.startsWith(prefix));
  fileSystem = {
    ...EVENT_EMITTER_METHODS,
    getConstants: () => ({ CachesDirectoryPath: '/cache' }),
    pickFile: jest.fn().mockResolvedValue([PICKED_URI]),
    mkdir: async () => {},
    exists: async path => listPaths(path).length > 0,
    unlink: async path =>
      listPaths(path).forEach(match => base64ByPath.delete(match)),
    writeFile: async (path, base64) => base64ByPath.set(path, base64),
    readFile: async path => base64ByPath.get(path),
    copyFile: async (source, target) =>
      base64ByPath.set(target, base64ByPath.get(source)),
    stat: async path => ({
      size: Buffer.byteLength(base64ByPath.get(path), 'base64'),
    }),
  };
  shareModule = {
    getConstants: () => ({}),
    open: jest.fn().mockResolvedValue({ success: true }),
  };
  installNativeModules('ios', {
    ReactNativeFs: fileSystem,
    RNShare: shareModule,
  });
  ({ files } = require('../../src/services/phone/files'));
});

const shareFile = () =>
  files.share([
    { name: 'sessions.csv', mimeType: 'text/csv', text: '\uFEFFЧ' },
  ]);

test('a shared file is written to the cache as UTF-8', async () => {
  await shareFile();
  const [url] = shareModule.open.mock.calls[0][0].urls;
  expect(url).toBe('file:///cache/ripen-files/sessions.csv');
  expect(
    Buffer.from(
      base64ByPath.get('/cache/ripen-files/sessions.csv'),
      'base64',
    ).toString('hex'),
  ).toBe('efbbbfd0a7');
});

test('cancelling the share sheet is no error', async () => {
  shareModule.open.mockResolvedValue({ success: false });
  await expect(shareFile()).resolves.toBeUndefined();
});

test('deleteAll removes the exported files', async () => {
  await shareFile();
  await files.deleteAll();
  expect([...base64ByPath.keys()]).toEqual([PICKED_URI]);
});

test('a picked file is read, and no copy of it remains', async () => {
  expect(await files.pickText(100)).toBe('読書📚');
  expect([...base64ByPath.keys()]).toEqual([PICKED_URI]);
});

test('a picked file over the limit is refused', async () => {
  await expect(files.pickText(9)).rejects.toMatchObject({ code: 'tooLarge' });
});

test('cancelling the picker gives null', async () => {
  fileSystem.pickFile.mockResolvedValue([]);
  expect(await files.pickText(100)).toBeNull();
});
