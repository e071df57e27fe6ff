import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  pickFile,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { ServiceError } from '../ServiceError';

// On Android, react-native-share can share only from the cache directory.
const DIRECTORY = `${CachesDirectoryPath}/ripen-files`;
const PICKED_FILE_PATH = `${DIRECTORY}/picked-file`;

async function removeIfPresent(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** The files stay in the cache afterwards, because the receiving app can read them late. */
async function share(filesToShare) {
  await mkdir(DIRECTORY);
  for (const { name, text } of filesToShare) {
    await writeFile(`${DIRECTORY}/${name}`, text, 'utf8');
  }
  await Share.open({
    urls: filesToShare.map(({ name }) => `file://${DIRECTORY}/${name}`),
    type: filesToShare[0].mimeType,
    failOnCancel: false,
  });
}

async function pickText(maxBytes) {
  const [uri] = await pickFile();
  if (uri === undefined) {
    return null;
  }
  await mkdir(DIRECTORY);
  await removeIfPresent(PICKED_FILE_PATH);
  try {
    // `stat` cannot read the content:// URIs of Android's picker, but `copyFile` can.
    await copyFile(uri, PICKED_FILE_PATH);
    const { size } = await stat(PICKED_FILE_PATH);
    if (size > maxBytes) {
      throw new ServiceError(
        'tooLarge',
        `File size ${size} exceeds maxBytes ${maxBytes}`,
      );
    }
    return await readFile(PICKED_FILE_PATH, 'utf8');
  } finally {
    await removeIfPresent(PICKED_FILE_PATH);
  }
}

export const files = {
  share,
  pickText,
  deleteAll: () => removeIfPresent(DIRECTORY),
};
