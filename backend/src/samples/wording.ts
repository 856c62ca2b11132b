import type { AdFields, Amenity } from '@flatshare/contract';
import type { AdLocation } from '../places/ad-location.ts';
import type { Random } from './random.ts';

type Subject = { random: Random; home: AdFields; location: AdLocation };

const MAX_TITLE_LENGTH = 80;
const WALKING_MILES = 0.6;

export const SAMPLE_NOTE =
  'This is a sample ad. The home is not real, and its pictures are drawings.';

const MOODS = [
  'Bright',
  'Sunny',
  'Quiet',
  'Lovely',
  'Airy',
  'Freshly painted',
  'Comfortable',
  'Characterful',
  'Refurbished',
  'Peaceful',
  'Smart',
  'Light-filled',
];
const HOUSES = [
  'Victorian terrace',
  'red-brick terrace',
  'townhouse',
  'Edwardian house',
  'semi-detached house',
  'period house',
];
const FLATS = [
  'top-floor flat',
  'first-floor flat',
  'converted flat',
  'maisonette',
  'modern flat',
  'period flat',
];
const ROOMS = {
  single: 'single room',
  double: 'double room',
  ensuite: 'en-suite room',
};

const FEATURES = [
  'It has high ceilings and a big sash window.',
  'It faces south and gets the sun for most of the day.',
  'There are wooden floors throughout and a built-in wardrobe.',
  'It looks over the back, away from the road, so nights are quiet.',
  'The carpets and double glazing are new this year.',
  'There is plenty of storage, with shelves in both alcoves.',
  'The original fireplace and cornices are still in place.',
  'A new boiler keeps it warm and cheap to heat.',
  'It has a view over the rooftops, and blackout blinds.',
];

const AMENITY_SENTENCES: Record<Amenity, string[]> = {
  living_room: [
    'The living room has a big sofa and space for guests.',
    'There is a separate lounge with a dining table.',
  ],
  garden: [
    'The garden catches the evening sun.',
    'Out the back is a garden with a barbecue.',
  ],
  balcony: [
    'The balcony is just big enough for breakfast.',
    'Doors open on to a private balcony.',
  ],
  parking: [
    'There is parking right outside.',
    'An off-street parking space comes with it.',
  ],
  bike_storage: [
    'Bikes can be locked away under cover.',
    'There is a secure bike store.',
  ],
  washing_machine: [
    'The washing machine is nearly new.',
    'There is a washing machine and room to dry things.',
  ],
  dishwasher: [
    'The kitchen has a dishwasher and a gas hob.',
    'A dishwasher takes care of the washing-up.',
  ],
  broadband: [
    'Fibre broadband reaches every room.',
    'The wifi is fast enough for video calls.',
  ],
  desk: [
    'A desk by the window suits working from home.',
    'There is a proper desk and chair.',
  ],
  step_free: ['Access is step-free from the street.'],
};

const SURROUNDINGS = [
  'Cafés, a bakery and a supermarket are all close by.',
  'The park at the end of the road is good for running.',
  'Buses into town stop around the corner.',
  'A gym, a library and a couple of good pubs are nearby.',
  'The street is leafy and the neighbours are friendly.',
  'There is a weekend market a short walk away.',
];

const HOUSEHOLD_NOTES = {
  alone: [
    'I work regular hours, cook most evenings and like a tidy kitchen.',
    'I am often away at weekends, so you would have the place to yourself.',
    'I work from home some days. Happy to chat over tea, and happy with quiet too.',
    'I am an early riser who likes gardening, radio and long walks.',
  ],
  students: [
    'We study hard in the week and go out at weekends. Film night is on Sundays.',
    'A mix of courses and years. We share the basics and keep to a cleaning rota.',
    'Quiet around exams and sociable the rest of the time.',
  ],
  workers: [
    'We are sociable but not a party house, and eat together about once a week.',
    'Everybody works, so weeknights are calm. We like climbing, quizzes and cooking.',
    'Easy-going and tidy. We do our own thing and catch up in the kitchen.',
    'Mostly vegetarian, fond of board games, and LGBT friendly.',
    'Some of us work shifts, so we keep the noise down.',
  ],
};

function nameHome({ random, home }: Subject): {
  offer: string;
  building: string;
} {
  const building = random.pick(home.propertyType === 'house' ? HOUSES : FLATS);
  if (home.roomSize) return { offer: ROOMS[home.roomSize], building };
  const offer =
    home.propertyType === 'studio'
      ? 'studio'
      : `${home.bedrooms}-bed ${building}`;
  return { offer, building };
}

function withArticle(noun: string): string {
  return `${/^[aeiou]/i.test(noun) ? 'an' : 'a'} ${noun}`;
}

function isStudentHouse({ flatmateOccupations }: AdFields): boolean {
  return (
    flatmateOccupations !== null &&
    flatmateOccupations.student > flatmateOccupations.professional
  );
}

function writeHouseholdNotes({ random, home }: Subject): string {
  if (!home.currentFlatmates || random.chance(0.15)) return '';
  const group = isStudentHouse(home) ? 'students' : 'workers';
  const notes = random.pick(
    HOUSEHOLD_NOTES[home.currentFlatmates === 1 ? 'alone' : group],
  );
  return home.pets
    ? `${notes} A friendly ${random.pick(['cat', 'cat', 'dog'])} lives here too.`
    : notes;
}

export function writeWording(
  subject: Subject,
): Pick<AdFields, 'title' | 'description' | 'householdNotes'> {
  const { random, home, location } = subject;
  const { offer, building } = nameHome(subject);
  const [area] = location.areaName.split(',');
  const isRoom = home.type === 'room';
  const station =
    (location.stationMiles ?? Infinity) <= WALKING_MILES &&
    location.stationName;

  const selling = [
    ` in ${area}`,
    isRoom && ` in ${withArticle(building)}`,
    isRoom &&
      home.currentFlatmates !== 0 &&
      ` in a ${isStudentHouse(home) ? 'student' : 'friendly'} ${home.propertyType}share`,
    station && ` near ${station} station`,
    home.billsIncluded && ', bills included',
    home.amenities.includes('garden') && ' with a garden',
    home.amenities.includes('balcony') && ' with a balcony',
  ].filter(Boolean);
  const headline = `${random.pick(MOODS)} ${offer}`;
  const title =
    headline + (home.partWeek ? ', Monday to Friday' : random.pick(selling));

  const opening = isRoom
    ? `${headline} in ${withArticle(building)} with ${home.bedrooms} bedrooms, in ${area}.`
    : `${headline} in ${area}, let as a whole.`;
  const comforts = home.amenities
    .filter(() => random.chance(0.65))
    .map((amenity) => random.pick(AMENITY_SENTENCES[amenity]));
  const paragraphs = [
    [opening, random.pick(FEATURES), ...comforts],
    [
      ...(station ? [`${station} station is within walking distance.`] : []),
      random.pick(SURROUNDINGS),
    ],
    [SAMPLE_NOTE],
  ];
  return {
    title: title.length > MAX_TITLE_LENGTH ? headline : title,
    description: paragraphs
      .map((sentences) => sentences.join(' '))
      .join('\n\n'),
    householdNotes: writeHouseholdNotes(subject),
  };
}
