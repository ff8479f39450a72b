// A voice is one tone's way of saying each part of a text. Its lines state
// nothing about a product but what their blanks are filled with.
import { direct } from './direct.js';
import { friendly } from './friendly.js';
import { playful } from './playful.js';
import { premium } from './premium.js';
import { professional } from './professional.js';

export const VOICES = { friendly, professional, playful, premium, direct };
