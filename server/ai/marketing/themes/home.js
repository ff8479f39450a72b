export const HOME = [
  {
    kinds: ['washer'],
    emoji: '🧺',
    hooks: [
      'The laundry basket never takes a day off.',
      'Few things beat the first night in clean sheets.',
      'Muddy knees, spilt coffee, Monday’s shirt.',
    ],
    seasons: {
      spring: ['Spring is here, and every curtain and duvet knows it.'],
      summer: ['Summer goes through a lot of T-shirts.'],
    },
    pitches: [
      'Put a load on and get on with your day.',
      'It takes the week’s washing off your hands.',
    ],
    questions: [
      'How many loads do you do in a week?',
      'What is the biggest thing you need to wash?',
      'Where will it stand, and how wide is the gap?',
    ],
    slogans: [
      '{name}. Wear it again.',
      'Life gets messy. {name}.',
      '{name}. A fresh start, every load.',
    ],
  },
  {
    kinds: ['dryer'],
    emoji: '👕',
    hooks: [
      'Still planning laundry around the weather forecast?',
      'Your living room was never meant to be a drying rack.',
      'Need that shirt tomorrow?',
    ],
    seasons: {
      spring: ['Spring showers have no respect for a washing line.'],
      winter: ['Nothing dries in winter. Well, almost nothing.'],
    },
    pitches: [
      'It dries the washing whatever the sky is doing.',
      'Fold up the clothes rack and have the room back.',
    ],
    questions: [
      'How do you dry your washing now?',
      'How big a load does your washer take?',
      'Where will it stand, and is there a vent or drain?',
    ],
    slogans: [
      '{name}. Let it rain.',
      'Every day is a drying day. {name}.',
      '{name}. Ready to wear.',
    ],
  },
  {
    kinds: ['aircon', 'fan'],
    emoji: '🌬️',
    hooks: [
      'Nobody does their best sleeping in a stuffy room.',
      'You can’t change the weather, but you can change the room.',
      'There’s a moment, coming in from the heat, when everything is fine again.',
    ],
    seasons: {
      spring: ['The time to think about summer is before it arrives.'],
      summer: ['Summer is here, and it isn’t being subtle.'],
    },
    pitches: [
      'It makes hot days easier to live with.',
      'Put it in the room where you spend the most time.',
    ],
    questions: [
      'How large is the room, and how much sun does it get?',
      'Is it mostly for the day or the night?',
      'Where could it go, and where is the nearest socket?',
    ],
    slogans: [
      '{name}. Keep your cool.',
      'Your room, your weather. {name}.',
      '{name}. Come in out of the heat.',
    ],
  },
  {
    kinds: ['waterheater'],
    emoji: '🚿',
    hooks: [
      'Nobody should have to be brave in the shower.',
      'You never think about hot water until there isn’t any.',
      'The best ideas arrive in a hot shower.',
    ],
    seasons: {
      autumn: ['Sort out the hot water before the cold arrives.'],
      winter: ['Winter mornings are hard enough already.'],
    },
    pitches: [
      'Hot water is a small luxury that you use every day.',
      'It looks after the morning shower and the evening wash.',
    ],
    questions: [
      'How many people shower, and at about the same time?',
      'Do you have gas, electricity or both?',
      'Where is the present one fitted?',
    ],
    slogans: [
      '{name}. A warm welcome.',
      'Start the day warm. {name}.',
      '{name}. Sing another verse.',
    ],
  },
  {
    kinds: ['heater'],
    emoji: '🧣',
    hooks: [
      'Every home has one cold room.',
      'Still wearing a coat at your desk?',
      'Cold feet are for weddings.',
    ],
    seasons: {
      autumn: ['The evenings are drawing in.'],
      winter: ['Winter can stay outside.'],
    },
    pitches: [
      'It brings warmth to the room you’re actually in.',
      'Switch it on, and settle in.',
    ],
    questions: [
      'How large is the room?',
      'For how many hours a day will it run?',
      'Are there children or pets about?',
    ],
    slogans: [
      '{name}. Come in from the cold.',
      'Stay in, stay warm. {name}.',
      '{name}. One jumper is enough.',
    ],
  },
  {
    kinds: ['airpurifier', 'humidifier', 'dehumidifier'],
    emoji: '🌿',
    hooks: [
      'You chose the sofa and the paint. What about the air?',
      'Comfort is partly something you can’t see.',
      'Some rooms just feel better to be in.',
    ],
    seasons: {
      winter: ['In winter the windows stay shut, and the air stays in.'],
    },
    pitches: [
      'It looks after the air while you get on with living in it.',
      'Give it a corner of the room you use most.',
    ],
    questions: [
      'What bothers you about the air at home?',
      'How large is the room?',
      'Will it run while someone sleeps there?',
    ],
    slogans: [
      '{name}. Mind the air.',
      'Feel at home in every breath. {name}.',
      '{name}. A change of air.',
    ],
  },
  {
    kinds: ['vacuum'],
    emoji: '🧹',
    hooks: [
      'Crumbs happen.',
      'Where does all that dust come from?',
      'Guests in twenty minutes?',
    ],
    seasons: {
      spring: ['They call it spring cleaning for a reason.'],
    },
    pitches: [
      'It deals with the floor, so that you can stop looking at it.',
      'Let people live in the house, and clear up afterwards.',
    ],
    questions: [
      'Is it mostly hard floor or carpet?',
      'Are there pets, or stairs?',
      'Where will you keep it?',
    ],
    slogans: [
      '{name}. Let the crumbs fall.',
      'Go barefoot. {name}.',
      '{name}. What mess?',
    ],
  },
  {
    kinds: ['hairdryer', 'shaver', 'toothbrush', 'iron'],
    emoji: '✨',
    hooks: [
      'Ten minutes in the morning can set up the whole day.',
      'Look after the small routines.',
      'Leave the house feeling like yourself.',
    ],
    pitches: [
      'It’s a small thing that you’ll use again and again.',
      'Treat yourself, or someone who is hard to buy for.',
    ],
    questions: [
      'Is it for you, or a gift?',
      'What do you use now, and what would you change?',
      'Will it travel with you?',
    ],
    slogans: [
      '{name}. Ready for the day.',
      'Look the part. {name}.',
      '{name}. Own the morning.',
    ],
  },
];
