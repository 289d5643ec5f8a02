import type { TFunction } from 'i18next';

import type { AppPage } from './app-page';

export async function openTransferScreen(app: AppPage, t: TFunction, screen: 'import' | 'export') {
  await app.getTab('Profile').tap();
  await app.getButton(t(`profile.${screen}`)).tap();
}

interface ChosenFile {
  name: string;
  content: string | Buffer;
}

/** Presses the button `label` and answers the file picker. */
export async function chooseFile(app: AppPage, label: string, { name, content }: ChosenFile) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.getButton(label).tap();
  const buffer = typeof content === 'string' ? Buffer.from(content) : content;
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer });
}

export function getConfirmButton(app: AppPage, t: TFunction, count: number) {
  return app.getButton(t('transfer.preview.confirm', { count, formattedCount: count }));
}
