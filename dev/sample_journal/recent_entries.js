// A page is `{ink}` or `{typed}` text, with an optional `highlight` phrase, `tool`
// and `colour`. These entries suit any season and are dated by `daysAgo`.
export const RECENT_ENTRIES = [
  {
    daysAgo: 0,
    time: '07:12',
    title: 'Fog on the river',
    folder: 'Morning pages',
    pages: [
      {
        ink: 'Out before the bakery had its lights on. Fog so thick on the river that the far bank was only a rumour.\n\nA heron let me stand next to it for a full minute. I have been in such a hurry lately and I could not tell you what for.\n\nBuy stamps. Ring Dad.',
        highlight: 'I could not tell you what for.',
      },
      {
        ink: 'Later. The fog burned off by ten and it turned into an ordinary day, which I liked less.\n\nKeep the early walk.',
      },
    ],
  },
  {
    daysAgo: 1,
    time: '21:40',
    pages: [
      {
        ink: 'Washed the sheets, burnt the toast, finished the crossword except for one corner.\n\nThe upstairs child is learning the trumpet. Three notes so far, all of them brave.',
      },
    ],
  },
  {
    daysAgo: 3,
    time: '22:55',
    title: 'Night train',
    folder: 'Travel',
    pages: [
      {
        ink: 'Top bunk, coach F. Everything I own is within reach of one arm.\n\nSeen from the window:\n- a lit kitchen, someone stirring\n- a fox on platform two\n- a football pitch with nobody on it\n\nToo happy to sleep.',
      },
      {
        ink: 'Woke at five among hills. The steward brought tea and shortbread and called me pet.',
      },
      {
        typed:
          'Return is the 17:48, platform 1. Left luggage shuts at half past five. The café by the harbour only takes cash.',
      },
    ],
  },
  {
    daysAgo: 4,
    time: '18:20',
    title: 'Seeds to order',
    folder: 'Garden',
    pages: [
      {
        ink: 'Seeds to order\n\n- runner beans\n- rainbow chard\n- cornflowers\n- dill, again\n\nNo more courgettes. I mean it.',
        colour: '#2F5D46',
        highlight: 'I mean it.',
      },
    ],
  },
  {
    daysAgo: 6,
    time: '19:05',
    title: 'Lentil soup, the good one',
    folder: 'Kitchen',
    pages: [
      {
        typed:
          'One onion, two carrots, a mug of red lentils. Cumin first, in the oil, until the kitchen smells right.\n\nStock to cover by two fingers. Twenty-five minutes.\n\nThe lemon at the end is not optional. I have tested this by forgetting it.',
      },
    ],
  },
  {
    daysAgo: 6,
    time: '06:50',
    title: 'Before the inbox',
    folder: 'Morning pages',
    pages: [
      {
        ink: 'Dreamt I was returning a library book forty years late and they were very nice about it.\n\nOne thing today: finish the report. Everything else is a bonus.',
        tool: 'pencil',
      },
    ],
  },
  {
    daysAgo: 23,
    time: '20:30',
    prompt: {
      source: 'guided',
      slot: 1,
      text: 'What did you notice today that you usually walk past?',
    },
    pages: [
      {
        ink: 'The date carved over the chemist. 1887. Someone stood on a ladder and took great care over the eights.',
      },
    ],
  },
  {
    daysAgo: 37,
    time: '08:10',
    prompt: {
      source: 'yesterday',
      slot: 2,
      text: 'What would you like to see repaired rather than replaced?',
      storySummary: 'Volunteers reopen a footbridge that was closed for years.',
    },
    pages: [
      {
        typed:
          'The radio in the kitchen, which only gets one station now. And, if I am honest, a friendship I let go quiet for no better reason than being busy.',
      },
    ],
  },
  {
    daysAgo: 2,
    time: '12:15',
    title: 'Shopping',
    trashedDaysAgo: 1,
    pages: [{ink: 'milk\nlight bulb (small screw)\nstring'}],
  },
  {
    daysAgo: 40,
    time: '23:30',
    title: 'Letter I will not send',
    folder: 'Morning pages',
    trashedDaysAgo: 18,
    pages: [{ink: 'Dear landlord,\n\nAbout the boiler. Where do I begin.'}],
  },
];

/** Dated one year before today, for "On this day". */
export const ANNIVERSARY_ENTRY = {
  time: '21:10',
  title: 'A new notebook',
  pages: [
    {
      ink: 'First page. I always want to say something grand here and then never write again.\n\nSo: it rained, I had an egg, I will be back tomorrow.',
      highlight: 'I will be back tomorrow.',
    },
  ],
};
