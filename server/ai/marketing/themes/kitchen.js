export const KITCHEN = [
  {
    kinds: ['fridge', 'freezer'],
    emoji: '🧊',
    hooks: [
      'Good meals start long before the cooking does.',
      'Is putting the shopping away turning into a jigsaw puzzle?',
      'The best part of a big dinner is finding the leftovers.',
    ],
    seasons: {
      summer: ['Summer is no time to find out that the old one has given up.'],
      winter: ['Winter feasts have to be kept somewhere.'],
    },
    pitches: [
      'It’s where the weekly shop waits for its moment.',
      'Shop once, cook when you like, and save the rest for later.',
    ],
    questions: [
      'How many people do you shop for, and how often?',
      'How wide and deep is the space, and the doorway on the way in?',
      'What annoys you about the one you have?',
    ],
    slogans: [
      '{name}. Keep the good stuff.',
      'Good food lives here. {name}.',
      '{name}. Cool today, delicious tomorrow.',
    ],
  },
  {
    kinds: ['dishwasher'],
    emoji: '🍽️',
    hooks: [
      'Nobody’s favourite part of dinner is the washing-up.',
      'Whose turn is it to do the dishes? Trick question.',
      'Stay at the table a little longer tonight.',
    ],
    seasons: {
      winter: ['Winter means long dinners, and tall piles of plates.'],
    },
    pitches: [
      'Load it, close the door and have your evening back.',
      'You do the cooking, and leave the plates to it.',
    ],
    questions: [
      'How many of you eat at home on an ordinary day?',
      'Will it be built in, or stand on its own?',
      'How close are the water supply and the drain?',
    ],
    slogans: [
      '{name}. Leave the dishes.',
      'Dinner ends at dessert. {name}.',
      '{name}. It’s never your turn again.',
    ],
  },
  {
    kinds: ['hood'],
    emoji: '🌶️',
    hooks: [
      'Dinner was lovely. The sofa needn’t remember it.',
      'Good cooking makes steam, smoke and no apologies.',
      'Still opening a window before you fry an onion?',
    ],
    seasons: { winter: ['It’s too cold to cook with the window open.'] },
    pitches: [
      'It deals with the steam while you deal with the pan.',
      'Switch it on, and turn up the heat.',
    ],
    questions: [
      'How wide is your hob?',
      'Is there a duct to the outside, and where?',
      'How often do you fry or grill?',
    ],
    slogans: [
      '{name}. Clear the air.',
      'Fry away. {name}.',
      '{name}. Keep the flavour in the pan.',
    ],
  },
  {
    kinds: ['hob', 'oven', 'cooker', 'grill'],
    emoji: '🍳',
    hooks: [
      'Every home has one dish that people come back for.',
      'That recipe you saved months ago is still waiting.',
      'The best evenings start with someone saying, “I’ll cook.”',
    ],
    seasons: {
      autumn: ['Autumn is when cooking gets interesting again.'],
      winter: ['Cold outside, something good on the way inside.'],
    },
    pitches: [
      'It belongs wherever real cooking gets done.',
      'From Tuesday’s supper to the big family meal, it has a part to play.',
    ],
    questions: [
      'What do you cook most, and for how many?',
      'What are the measurements of the space?',
      'What gas, power and ventilation do you have there?',
    ],
    slogans: [
      '{name}. Bring an appetite.',
      'For people who cook. {name}.',
      '{name}. Stay in for dinner.',
    ],
  },
  {
    kinds: [
      'microwave',
      'ricecooker',
      'pressurecooker',
      'airfryer',
      'blender',
      'juicer',
      'mixer',
    ],
    emoji: '🥢',
    hooks: [
      'Home at seven, and hungry since five?',
      'Some things earn their place on the worktop.',
      'What’s for dinner? That just became an easier question.',
    ],
    seasons: {
      winter: ['Winter is for eating in.'],
    },
    pitches: [
      'It’s an extra pair of hands on a busy weeknight.',
      'It’s the kind of help you reach for day after day.',
    ],
    questions: [
      'What would you make with it first?',
      'How many portions do you usually need?',
      'How much worktop can you spare?',
    ],
    slogans: [
      '{name}. Weeknights, sorted.',
      'A little help goes a long way. {name}.',
      '{name}. Made at home.',
    ],
  },
  {
    kinds: ['kettle', 'coffeemachine', 'toaster'],
    emoji: '☕',
    hooks: [
      'A good day starts in the kitchen.',
      'Some rituals are worth getting up for.',
      'First things first: breakfast.',
    ],
    seasons: {
      winter: ['Dark winter mornings call for something warm.'],
      autumn: ['The mornings are getting cooler.'],
    },
    pitches: [
      'It may well be the first thing you reach for each morning.',
      'Make five quiet minutes of it before the day begins.',
    ],
    questions: [
      'What does breakfast look like at your place?',
      'How many of you will use it?',
      'Where will it stand, and what should it match?',
    ],
    slogans: [
      '{name}. Good morning.',
      'Worth getting up for. {name}.',
      '{name}. Start here.',
    ],
  },
  {
    kinds: ['waterpurifier'],
    emoji: '💧',
    hooks: [
      'Think how much of your day starts at the tap.',
      'Still carrying bottled water up the stairs?',
      'Tea, soup, rice: it all begins with water.',
    ],
    seasons: {
      summer: ['Summer is thirsty work.'],
    },
    pitches: [
      'It puts filtered water in your own kitchen.',
      'Fill the glass, the kettle and the pot at home.',
    ],
    questions: [
      'How much water do you drink and cook with in a day?',
      'How much room is there by the sink, and is there a socket?',
      'What would you change about your tap water?',
    ],
    slogans: [
      '{name}. Drink up.',
      'It all begins with water. {name}.',
      '{name}. Pour another.',
    ],
  },
];
