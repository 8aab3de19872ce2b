// Stands in for expo-file-system, expo-document-picker and React Native's Share, as their Swift and Kotlin behave.
import { Platform } from 'react-native';

const CACHE = 'file:///app/cache';
export const FOLDER = 'content://documents/tree/mine';

/**
 * The phone's `files` and `folders` by URI, and what the person will do next: `picks` is the file that they choose, and
 * `answer` is 'yes', 'cancel', or 'cancelLater' for a share given up at its second step. `received` is what left by the
 * share sheet, `read` is each URI that was read or copied, and `full` cuts every write short.
 */
export const phone = {};

export function resetPhone() {
  const disk = { files: new Map(), folders: new Set([CACHE, FOLDER]), full: false };
  Object.assign(phone, disk, { picks: null, answer: 'yes', received: [], read: [] });
}

const coded = (code) => Object.assign(new Error(code), { code });
const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

class Path {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
}

export class File extends Path {
  get exists() {
    return phone.files.has(this.uri);
  }
  get size() {
    return phone.files.get(this.uri)?.length ?? 0;
  }
  write(text) {
    if (!phone.folders.has(parentOf(this.uri))) throw coded('ERR_UNABLE_TO_CREATE');
    phone.files.set(this.uri, Buffer.from(phone.full ? text.slice(0, 10) : text));
    if (phone.full) throw new Error('write failed: ENOSPC (No space left on device)');
  }
  async bytes() {
    if (!this.exists) throw coded('ERR_UNABLE_TO_READ');
    phone.read.push(this.uri);
    return Uint8Array.from(phone.files.get(this.uri));
  }
  async text() {
    return String(Buffer.from(await this.bytes()));
  }
  delete() {
    if (!phone.files.delete(this.uri)) throw coded('ERR_UNABLE_TO_DELETE');
  }
  async move(target, { overwrite } = {}) {
    if (target.exists && !overwrite) throw coded('ERR_DESTINATION_ALREADY_EXISTS');
    target.write(phone.files.get(this.uri));
    this.delete();
    this.uri = target.uri;
  }
}

export class Directory extends Path {
  static async pickDirectoryAsync() {
    if (phone.answer !== 'yes') throw coded('ERR_PICKER_CANCELLED');
    return new Directory(FOLDER);
  }
  get exists() {
    return phone.folders.has(this.uri);
  }
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw coded('ERR_UNABLE_TO_CREATE');
    phone.folders.add(this.uri);
  }
  /** A document provider never overwrites: it numbers the new file. */
  createFile(name) {
    if (!this.exists) throw coded('ERR_UNABLE_TO_CREATE');
    let file = new File(this, name);
    for (let copy = 1; file.exists; copy += 1) file = new File(this, name.replace(/\.\w+$/, ` (${copy})$&`));
    phone.files.set(file.uri, Buffer.alloc(0));
    return file;
  }
  list() {
    if (!this.exists) throw coded('ERR_INVALID_TYPE_FOLDER');
    return [...phone.files.keys()].filter((uri) => parentOf(uri) === this.uri).map((uri) => new File(uri));
  }
  delete() {
    for (const file of this.list()) file.delete();
    phone.folders.delete(this.uri);
  }
}

export const Paths = { cache: new Directory(CACHE) };

/** iOS always hands over a copy in tmp. Unless told not to, both platforms also copy the whole file to the cache. */
export async function getDocumentAsync({ copyToCacheDirectory = true } = {}) {
  if (!phone.picks) return { canceled: true, assets: null };
  const { name, content } = phone.picks;
  const bytes = Buffer.from(content);
  let uri = `${Platform.OS === 'ios' ? 'file:///app/tmp/Inbox' : 'content://documents/document'}/${name}`;
  phone.files.set(uri, bytes);
  if (copyToCacheDirectory) {
    phone.read.push(uri);
    phone.folders.add(`${CACHE}/DocumentPicker`);
    phone.files.set((uri = `${CACHE}/DocumentPicker/copy`), bytes);
  }
  return { canceled: false, assets: [{ name, uri, size: bytes.length }] };
}

/** Android ignores `url`, and always reports a share. */
export async function share({ url }) {
  if (Platform.OS === 'android') return { action: 'sharedAction' };
  if (phone.answer === 'cancelLater') await new Promise(() => {});
  if (phone.answer === 'cancel') return { action: 'dismissedAction' };
  phone.received.push({ name: new File(url).name, text: String(phone.files.get(url)) });
  return { action: 'sharedAction' };
}

/** What the person now has outside the app, oldest first. */
export const savedFiles = () => [
  ...phone.received,
  ...new Directory(FOLDER).list().map(({ name, uri }) => ({ name, text: String(phone.files.get(uri)) })),
];
export const filesInApp = () => [...phone.files.keys()].filter((uri) => uri.startsWith('file:///app/'));
