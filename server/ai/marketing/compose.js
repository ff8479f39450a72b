// Texts are put together from written lines, whose {blanks} are filled with facts.
// A line with a blank that no fact fills is never used, so nothing is made up.
import { createHash } from 'node:crypto';
import { unique } from '@nameplate/common/lists';
import {
  dotted,
  paragraphs,
  sentences,
  stacked,
} from '@nameplate/common/prose';
import { capitalise } from '@nameplate/common/text';
import { VOICES } from './voices/index.js';

const BLANK = /\{(\w+)\}/g;

/** Each product and day starts elsewhere in a list, and each take moves on by one. */
function chooserFor(facts, take) {
  return options => {
    const start = createHash('sha256')
      .update([facts.name, facts.today, options].join())
      .digest()
      .readUInt16BE();
    return options[(start + take) % options.length];
  };
}

function speakerFor(facts, choose) {
  const isTrue = line =>
    [...line.matchAll(BLANK)].every(([, fact]) => facts[fact]);
  return (options = []) =>
    choose([options].flat().filter(isTrue))?.replace(
      BLANK,
      (_, fact) => facts[fact],
    );
}

function hashtagOf(text) {
  const words = text.match(/[\p{L}\d]+/gu);
  return words && `#${words.map(capitalise).join('')}`;
}

function post({ facts, theme, voice, say }) {
  return paragraphs(
    sentences(
      say([...theme.hooks, ...(theme.seasons?.[facts.season] ?? [])]),
      voice.usesEmoji && theme.emoji,
    ),
    sentences(say(voice.introductions), say(theme.pitches)),
    sentences(
      say(voice.prices),
      say(voice.warranties),
      facts.hasSubsidy && say(voice.subsidies),
    ),
    say(voice.extras),
    stacked(
      sentences(facts.isInStock && say(voice.inStock), say(voice.invitations)),
      dotted(facts.address, facts.phone),
    ),
    sentences(
      ...unique([facts.brand, facts.category, facts.company].map(hashtagOf)),
    ),
  );
}

function script({ facts, theme, voice, say }) {
  const step = (title, ...said) =>
    sentences(...said) && stacked(title, `“${sentences(...said)}”`);
  return paragraphs(
    step('WELCOME', say(voice.greetings)),
    stacked('ASK', ...theme.questions.map(question => `• ${question}`)),
    step(
      'SHOW',
      say(voice.showings),
      say(theme.pitches),
      say(voice.warranties),
    ),
    step('PRICE', say(voice.prices), facts.hasSubsidy && say(voice.subsidies)),
    step('GOES WITH', say(voice.extras)),
    step('IF THEY HESITATE', say(voice.reassurances)),
    step('CLOSE', facts.isInStock && say(voice.inStock), say(voice.closings)),
  );
}

const slogan = ({ theme, voice, say }) =>
  say(theme.slogans.flatMap((line, index) => [line, voice.slogans[index]]));

const LAYOUTS = { post, script, slogan };

/** With no `tone`, each take tries another. */
export function compose(facts, { type, tone, take }) {
  const choose = chooserFor(facts, take);
  const voice = VOICES[tone ?? choose(Object.keys(VOICES))];
  return LAYOUTS[type]({
    facts,
    voice,
    theme: facts.theme,
    say: speakerFor(facts, choose),
  });
}
