// @dr.pogodin/react-native-fs, as strict as on iOS: no overwriting, no implied folders, no percent-decoding.
import { disk, FOLDERS, phone } from '../phone';

export const DocumentDirectoryPath = FOLDERS.documents;
export const CachesDirectoryPath = FOLDERS.caches;
export const TemporaryDirectoryPath = FOLDERS.temporary;

const plain = path => path.replace(/^file:\/\//, '');

function vacant(path) {
  if (disk.existsSync(plain(path))) throw new Error(`EEXIST: ${path}`);
  return plain(path);
}

export const exists = async path => disk.existsSync(plain(path));
export const mkdir = async path =>
  void disk.mkdirSync(plain(path), { recursive: true });
export const unlink = async path =>
  disk.rmSync(plain(path), { recursive: true });
export const copyFile = async (from, to) =>
  disk.copyFileSync(plain(from), vacant(to));
export const moveFile = async (from, to) =>
  disk.renameSync(plain(from), vacant(to));
export const readFile = async (path, encoding = 'utf8') =>
  disk.readFileSync(plain(path), encoding);
export const read = async (path, length, position, encoding) =>
  Buffer.from(disk.readFileSync(plain(path)))
    .subarray(position, position + length)
    .toString(encoding);
export const stat = async path => disk.statSync(plain(path));
export const writeFile = async (
  path,
  content,
  encoding: BufferEncoding = 'utf8',
) => disk.writeFileSync(plain(path), Buffer.from(content, encoding));

async function download({ fromUrl, toFile, headers, progress }) {
  if (!phone.online)
    throw new Error('The Internet connection appears to be offline.');
  const response = await phone.fetch(fromUrl, { headers });
  const contentLength = Number(response.headers.get('content-length') ?? -1);
  let bytesWritten = 0;
  if (response.ok) {
    disk.writeFileSync(toFile, '');
    for await (const chunk of response.body) {
      disk.appendFileSync(toFile, Buffer.from(chunk));
      bytesWritten += chunk.length;
      progress?.({ bytesWritten, contentLength });
    }
  }
  return { statusCode: response.status, bytesWritten };
}

export const downloadFile = jest.fn(options => ({
  jobId: 1,
  promise: download(options),
}));
