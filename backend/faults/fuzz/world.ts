import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import type { Created } from '@flatshare/contract';
import { writeCursor } from '../../src/cursor.ts';
import type { ServerProcess } from '../../src/testing/server-process.ts';
import { buildReceipt, Person } from '../harness/people.ts';
import type { Hints } from './values.ts';

/** A person, and real values for their requests: `idsByResource` fills the `{id}` of a path. */
export type World = {
  person: Person;
  hints: Hints;
  idsByResource: Record<string, string[] | undefined>;
};

const LEEDS = [-1.7, 53.7, -1.4, 53.9];
const EXTREME_NUMBERS = [0, -1, 0.5, 1.8e12, 2 ** 53 - 1, 1e300];

const FIXED_HINTS: Hints = {
  postcode: ['LS6 1AN', 'ls61an', 'BT7 1NN', 'EH8 9YL', 'ZZ9 9ZZ'],
  q: ['leeds', 'LS6', 'LS6 1', 'st albans', 'kings cross station'],
  bbox: [LEEDS, [-180, -90, 180, 90], [-1.55, 53.8, -1.55, 53.8]],
  view: [LEEDS, [0, 0, 0, 0], [-180, -90, 180, 90]],
  polygon: [
    [-2, 53, -1, 53, -1.5, 54],
    [-2, 53, -1, 54, -1, 53, -2, 54],
    [0, 0, 0, 0, 0, 0],
  ],
  lat: [53.82],
  lng: [-1.57],
  pence: [100_00, 650_00, 10_000_00],
  code: ['000000'],
  email: ['one@example.com', ' Two@Example.com '],
  z: [0, 5, 12],
  x: [0, 15, 2030],
  y: [0, 10, 1318],
  cursor: EXTREME_NUMBERS.flatMap((number) => [
    writeCursor([number, randomUUID()]),
    writeCursor(['newest', number, randomUUID(), number, number]),
  ]),
};

/** Someone with one of everything, and a neighbour whose things they can see or must not. */
export async function buildWorld(server: ServerProcess): Promise<World> {
  const person = await Person.signUp(server);
  const neighbour = await Person.signUp(server);
  const [own, spare, theirs, draft, theirDraft] = await Promise.all([
    person.publishAd(),
    person.publishAd(),
    neighbour.publishAd(),
    person.createAd(),
    neighbour.createAd(),
  ]);
  const photos = [...own.photos, await person.upload(`ads/${own.id}/photos`)];
  const conversationIds = [
    (await person.enquire(theirs.id)).id,
    (await neighbour.enquire(own.id)).id,
  ];
  const search = await person.call<Created>('POST', 'saved-searches', {
    placeLabel: 'Leeds',
    criteria: { bbox: LEEDS },
  });
  const feedback = await person.call<Created>('POST', 'feedback', {
    category: 'idea',
    body: 'More photos, please.',
  });
  const roomWanted = await neighbour.call<{ roomWanted: Created }>(
    'PUT',
    'room-wanted/mine',
    {
      areas: [{ bbox: LEEDS }],
      budgetPcm: 700_00,
      moveIn: '2027-09-01',
      stayMonths: null,
      text: 'A quiet room, please.',
    },
  );
  await person.call('PUT', `ads/${theirs.id}/mark`, { mark: 'saved' });

  const adIds = [own, own, own, theirs, theirs, spare, draft, theirDraft].map(
    ({ id }) => id,
  );
  const photoIds = photos.map(({ id }) => id);
  return {
    person,
    idsByResource: {
      ads: adIds,
      conversations: conversationIds,
      'saved-searches': [search.id],
      feedback: [feedback.id],
    },
    hints: {
      ...FIXED_HINTS,
      id: [...adIds, randomUUID(), randomUUID(), randomUUID()],
      ids: [adIds],
      adId: adIds,
      exceptAdId: adIds,
      photoId: [...photoIds, randomUUID()],
      photoIds: [photoIds, photoIds.toReversed(), [spare.photos[0]?.id]],
      fileName: photos.map(({ url }) => basename(url)),
      conversationId: conversationIds,
      clientId: [randomUUID(), randomUUID(), undefined],
      roomWantedId: [roomWanted.roomWanted.id, undefined],
      receipt: [buildReceipt().receipt],
    },
  };
}
