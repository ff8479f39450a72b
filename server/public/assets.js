import { readFile } from 'node:fs/promises';
import { FONTS } from '../printing/render/fonts.js';

const inViews = name => new URL(`views/${name}`, import.meta.url);

export const ASSETS = {
  'page.css': { type: 'text/css', file: inViews('page.css') },
  'logo.svg': { type: 'image/svg+xml', file: inViews('logo.svg') },
  'star.svg': { type: 'image/svg+xml', file: inViews('star.svg') },
  'regular.ttf': { type: 'font/ttf', file: FONTS.Mulish.normal },
  'bold.ttf': { type: 'font/ttf', file: FONTS.Mulish.bold },
};

export function sendAsset(reply, file) {
  reply.header('cache-control', 'public, max-age=86400');
  return readFile(file);
}
