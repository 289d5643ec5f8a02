import type { AppPage } from './app-page';

/** Returns the visible button whose label starts with `text`, such as a program's card. */
export function getButtonStartingWith(app: AppPage, text: string) {
  const escapedText = text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');
  return app.getButton(new RegExp(`^${escapedText}`)).filter({ visible: true });
}

export function getDialogButton(app: AppPage, name: string | RegExp) {
  return app.page.getByRole('alertdialog').getByRole('button', { name, exact: true });
}

/** Opens the first program or guided plan called `name` from the Programs tab. */
export async function openProgram(app: AppPage, name: string) {
  await app.getTab('Programs').tap();
  await getButtonStartingWith(app, `${name} · `).first().tap();
}
