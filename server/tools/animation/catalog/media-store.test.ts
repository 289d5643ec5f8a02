import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { MediaStore } from './media-store.ts';

const createMedia = (byte: number) => ({
  animation: Uint8Array.of(byte),
  thumbnail: Uint8Array.of(byte, byte),
});
let directory: string;
let store: MediaStore;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'media-'));
  store = new MediaStore(directory);
});
afterEach(() => rmSync(directory, { recursive: true }));

it('removes the replaced file and keeps that of an exercise with a longer name', () => {
  store.save('plank-jack', 'a', createMedia(1));
  store.save('plank', 'a', createMedia(1));
  store.save('plank', 'b', createMedia(2));

  expect(readdirSync(join(directory, 'animations')).sort()).toEqual([
    'plank-jack.4bf5122f.webp',
    'plank.dbc1b4c9.webp',
  ]);
});

it('sorts the manifest by nameKey', () => {
  store.save('plank', 'a', createMedia(1));
  store.save('crunch', 'a', createMedia(2));

  expect(Object.keys(store.readManifest())).toEqual(['crunch', 'plank']);
});

it('is current only for the saved source hash', () => {
  store.save('plank', 'a', createMedia(1));

  expect([store.isCurrent('plank', 'a'), store.isCurrent('plank', 'b')]).toEqual([true, false]);
});

it('is not current when a file is missing', () => {
  store.save('plank', 'a', createMedia(1));
  rmSync(join(directory, 'thumbnails'), { recursive: true });

  expect(store.isCurrent('plank', 'a')).toBe(false);
});
