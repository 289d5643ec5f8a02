import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import type { Media } from '../renderer/storyboard.ts';

const MEDIA_DIRECTORY = fileURLToPath(new URL('../../../media', import.meta.url));
const URL_PREFIX = '/media/';

const manifestSchema = z.record(
  z.string(),
  z.object({ animationPath: z.string(), thumbnailPath: z.string(), sourceHash: z.string() }),
);
type Manifest = z.infer<typeof manifestSchema>;

/** The rendered files and their manifest.json. */
export class MediaStore {
  private readonly directory: string;
  private readonly manifestPath: string;

  constructor(directory = MEDIA_DIRECTORY) {
    this.directory = directory;
    this.manifestPath = join(directory, 'manifest.json');
  }

  readManifest(): Manifest {
    if (!existsSync(this.manifestPath)) return {};
    return manifestSchema.parse(JSON.parse(readFileSync(this.manifestPath, 'utf8')));
  }

  isCurrent(nameKey: string, sourceHash: string): boolean {
    const entry = this.readManifest()[nameKey];
    if (entry?.sourceHash !== sourceHash) return false;
    return [entry.animationPath, entry.thumbnailPath].every((path) =>
      existsSync(join(this.directory, path.slice(URL_PREFIX.length))),
    );
  }

  save(nameKey: string, sourceHash: string, media: Media): void {
    const animationPath = this.replaceFile('animations', nameKey, media.animation);
    const thumbnailPath = this.replaceFile('thumbnails', nameKey, media.thumbnail);
    this.writeManifest({
      ...this.readManifest(),
      [nameKey]: { animationPath, thumbnailPath, sourceHash },
    });
  }

  /** Returns the new file's URL path. The name holds a hash of the content, so clients may cache it for ever. */
  private replaceFile(subdirectory: string, nameKey: string, content: Uint8Array): string {
    const directory = join(this.directory, subdirectory);
    mkdirSync(directory, { recursive: true });
    for (const fileName of readdirSync(directory)) {
      if (fileName.startsWith(`${nameKey}.`)) rmSync(join(directory, fileName));
    }
    const fileName = `${nameKey}.${createHash('sha256').update(content).digest('hex').slice(0, 8)}.webp`;
    writeFileSync(join(directory, fileName), content);
    return `${URL_PREFIX}${subdirectory}/${fileName}`;
  }

  /** One sorted line for each exercise, so that Git merges additions from different branches. */
  private writeManifest(manifest: Manifest) {
    const lines = Object.keys(manifest)
      .sort()
      .map((nameKey) => `  "${nameKey}": ${JSON.stringify(manifest[nameKey])}`);
    writeFileSync(this.manifestPath, `{\n${lines.join(',\n')}\n}\n`);
  }
}
