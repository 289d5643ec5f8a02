// A worker thread does not inherit the TypeScript loader, so this entry point is JavaScript.
import { tsImport } from 'tsx/esm/api';

const { renderMedia } = await tsImport('../renderer/storyboard.ts', import.meta.url);

export default renderMedia;
