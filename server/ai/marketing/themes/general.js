export const ACCESSORY = {
  emoji: '🧩',
  hooks: [
    'It’s always the small thing that you forget to buy.',
    'Get more from what you already own.',
    'The details finish the job.',
  ],
  pitches: [
    'It’s the sort of thing you’re glad to have to hand.',
    'Pick it up now, and save yourself a second trip.',
  ],
  questions: [
    'Which make and model is it for?',
    'Is it a replacement, or your first?',
    'Would a spare be useful?',
  ],
  slogans: [
    '{name}. The missing piece.',
    'Don’t go home without it. {name}.',
    '{name}. Finish the job.',
  ],
};

export const ANYTHING = {
  emoji: '🏠',
  hooks: [
    'Been meaning to get round to it?',
    'Some purchases just make the week go better.',
    'Time for something new?',
  ],
  pitches: [
    'It could be just what you’ve been looking for.',
    'See how it would fit into your day.',
  ],
  questions: [
    'What do you need it to do?',
    'What are you using at the moment?',
    'Do you have a budget in mind?',
  ],
  slogans: [
    '{name}. Bring it home.',
    'Make room for the {name}.',
    '{name}. About time.',
  ],
};
