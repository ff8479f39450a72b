export const ELECTRONICS = [
  {
    kinds: ['tv', 'projector'],
    emoji: '🍿',
    hooks: [
      'The best seat in the house is your own sofa.',
      'Just one more episode.',
      'Big match, film night or Sunday cartoons?',
    ],
    seasons: {
      winter: ['Long winter evenings were made for film night.'],
      autumn: ['The nights are getting longer, and so is the watchlist.'],
    },
    pitches: [
      'It gives everyone a reason to be in the same room.',
      'Dim the lights, pass the snacks and press play.',
    ],
    questions: [
      'What do you watch most: films, sport or games?',
      'How far from the picture do you sit?',
      'Where will it go, and how bright is the room?',
    ],
    slogans: [
      '{name}. Stay in tonight.',
      'Front row, every night. {name}.',
      '{name}. Worth watching.',
    ],
  },
  {
    kinds: ['speaker', 'soundbar', 'headphone'],
    emoji: '🎶',
    hooks: [
      'When did you last listen to an album all the way through?',
      'Half of every film is the sound.',
      'Everyone has a song that has to be played twice.',
    ],
    pitches: [
      'Put on something you love, and listen again.',
      'It’s for the playlist, the podcast and the film.',
    ],
    questions: [
      'What do you listen to most?',
      'Where do you do your listening?',
      'What will you connect it to?',
    ],
    slogans: [
      '{name}. Press play.',
      'Play it again. {name}.',
      '{name}. Listen up.',
    ],
  },
  {
    kinds: ['phone', 'smartwatch'],
    emoji: '📱',
    hooks: [
      'What’s the one thing you never leave home without?',
      'You look at it all day, so you may as well like it.',
      'Has the old one earned its retirement?',
    ],
    pitches: [
      'It keeps your people and your plans close at hand.',
      'It goes where you go, from the alarm to lights out.',
    ],
    questions: [
      'What do you use now, and what would you change?',
      'What do you do on it most?',
      'Which other devices must it work with?',
    ],
    slogans: [
      '{name}. Take it everywhere.',
      'Your day, at hand. {name}.',
      '{name}. Stay close.',
    ],
  },
  {
    kinds: ['laptop', 'computer', 'tablet', 'monitor', 'printer', 'router'],
    emoji: '💻',
    hooks: [
      'Good work deserves good tools.',
      'That project isn’t going to start itself.',
      'Is your desk ready for what’s next?',
    ],
    seasons: {
      autumn: ['Autumn: back to the desk, with new plans.'],
    },
    pitches: [
      'It’s for work, for study and for whatever comes after.',
      'Set it up, and get on with what you meant to do.',
    ],
    questions: [
      'Is it for work, study or home?',
      'What must it work with?',
      'Where will you use it most?',
    ],
    slogans: [
      '{name}. Get to it.',
      'For whatever you’re working on. {name}.',
      '{name}. Make a start.',
    ],
  },
  {
    kinds: ['camera', 'camcorder'],
    emoji: '📷',
    hooks: [
      'They won’t be this age for long.',
      'Some days deserve to be kept.',
      'The light is good. Where’s your camera?',
    ],
    seasons: {
      summer: ['Summer goes quickly. Keep some.'],
    },
    pitches: [
      'Take it along, and bring the day home with you.',
      'It’s a reason to look twice at everything.',
    ],
    questions: [
      'What do you most want to shoot?',
      'What have you used before?',
      'How much are you willing to carry?',
    ],
    slogans: [
      '{name}. Keep the moment.',
      'Look again. {name}.',
      '{name}. You were there.',
    ],
  },
];
