import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from '@/services/files/device';

const mockDisk = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    inside = () => [...mockDisk.keys()].filter((uri) => uri.startsWith(this.uri));
    create = () => this.write('');
    write = (text) => mockDisk.set(this.uri, text);
    bytes = async () => mockDisk.get(this.uri);
    delete = () => this.inside().forEach((uri) => mockDisk.delete(uri));
    get exists() {
      return this.inside().length > 0;
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});

test('neither an exported nor a picked copy survives in the cache', async () => {
  mockDisk.set('cache/font.ttf', 'font').set('cache/DocumentPicker/1.csv', 'picked');
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'mine.csv', uri: 'cache/DocumentPicker/1.csv' }] });
  expect(await (await deviceFiles.pick()).read()).toBe('picked');
  await deviceFiles.shareCsv('out.csv', 'exported');
  expect(mockDisk.get(shareAsync.mock.lastCall[0])).toBe('exported');

  await deviceFiles.removeCopies();
  expect([...mockDisk.keys()]).toEqual(['cache/font.ttf']);
});

test('cancelling the picker picks nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFiles.pick()).toBeNull();
});
