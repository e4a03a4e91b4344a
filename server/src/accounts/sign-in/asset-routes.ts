import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { App } from '../../context';
import { ASSETS_ROUTE } from './paths';
import { STYLESHEET } from './stylesheet';

const FONT_MODULES = {
  'inter-400.ttf': '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  'inter-600.ttf': '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
};

export function registerAssetRoutes(app: App): void {
  const schema = { hide: true };
  app.get(`${ASSETS_ROUTE}/sign-in.css`, { schema }, (_request, reply) =>
    reply.type('text/css').header('cache-control', 'max-age=600').send(STYLESHEET),
  );
  for (const [fileName, moduleName] of Object.entries(FONT_MODULES)) {
    const fontPath = createRequire(import.meta.url).resolve(moduleName);
    app.get(`${ASSETS_ROUTE}/${fileName}`, { schema }, (_request, reply) => {
      reply.type('font/ttf').header('cache-control', 'max-age=31536000');
      return readFile(fontPath);
    });
  }
}
