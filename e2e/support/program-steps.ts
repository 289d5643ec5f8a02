import type { AppPage } from './app-page';

/** Opens the first program or guided plan called `name` from the Programs tab. */
export async function openProgram(app: AppPage, name: string) {
  await app.getTab('Programs').tap();
  await app.getButtonStartingWith(`${name} · `).first().tap();
}
