import type { UserDatabase } from '@/lib/db/database';
import { toLocalDate } from '@/lib/domain/local-date';
import type { SharedFile } from '@/lib/services/file-sharer';
import { createCsvArchive } from './csv-archive';
import { listCsvTables } from './csv-tables';
import { readExportDocument } from './export-document';

export type ExportFileType = 'json' | 'csv';

export async function createExportFile(
  database: UserDatabase,
  type: ExportFileType,
  now: Date,
): Promise<SharedFile> {
  const document = await database.read((db) => readExportDocument(db, now));
  const baseName = `heftwell-${toLocalDate(now)}`;
  if (type === 'json') {
    const content = JSON.stringify(document);
    return { name: `${baseName}.json`, mimeType: 'application/json', content };
  }
  const content = await createCsvArchive(listCsvTables(document));
  return { name: `${baseName}.zip`, mimeType: 'application/zip', content };
}
