import {
  type Ad,
  type AdEdit,
  MAX_PHOTOS_PER_AD,
  type NewAd,
  type PhotoOrder,
} from '@flatshare/contract';
import type { AxiosRequestConfig } from 'axios';
import { buildOwnAd, buildPhoto, HEADINGLEY } from './draft-builders';
import { http } from './http';

type Reply = [status: number, body?: unknown];

export type AdServer = {
  ads: Map<string, Ad>;
  /** Every write that arrived, as "method last-part-of-path". */
  writes: string[];
  /** Runs after a request has taken effect. Throw in it to lose the answer. */
  afterRequest: (request: string) => void;
  refusePhoto: (photoId: string) => Reply | undefined;
};

function refuse(status: number, code: string): Reply {
  return [status, { code, message: code }];
}

/** The ad routes in memory, for faults that the browser tests cannot cause on the real server. */
export function startAdServer(stored: Ad[] = []): AdServer {
  const server: AdServer = {
    ads: new Map(stored.map((ad) => [ad.id, ad])),
    writes: [],
    afterRequest: () => undefined,
    refusePhoto: () => undefined,
  };

  function store(ad: Ad): Reply {
    server.ads.set(ad.id, ad);
    return [200, ad];
  }

  function addPhoto(ad: Ad, photoId: string): Reply {
    const refusal = server.refusePhoto(photoId);
    if (refusal) return refusal;
    if (ad.photos.length >= MAX_PHOTOS_PER_AD)
      return refuse(409, 'too_many_photos');
    store({ ...ad, photos: [...ad.photos, buildPhoto(photoId)] });
    return [201, buildPhoto(photoId)];
  }

  function answer({
    method,
    url = '',
    data,
    params,
  }: AxiosRequestConfig): Reply {
    const [, adId = '', part = '', photoId] = url.split('/');
    const body: unknown = typeof data === 'string' ? JSON.parse(data) : {};
    if (adId === 'mine')
      return [
        200,
        {
          ads: [...server.ads.values()].map((ad) => ({
            ...ad,
            views: 0,
            saves: 0,
            enquiries: 0,
          })),
        },
      ];
    if (adId === '') {
      const created = buildOwnAd(body as NewAd);
      return store(server.ads.get(created.id) ?? created);
    }
    const ad = server.ads.get(adId);
    if (!ad) return refuse(404, 'not_found');

    switch (`${method} ${part}`.trim()) {
      case 'patch':
        if ((body as AdEdit).version !== ad.version)
          return refuse(409, 'stale_edit');
        return store({ ...ad, ...(body as AdEdit), version: ad.version + 1 });
      case 'delete':
        server.ads.delete(adId);
        return [204];
      case 'put status':
        return store({ ...ad, ...(body as Pick<Ad, 'status'>) });
      case 'post photos':
        return addPhoto(ad, params.photoId);
      case 'delete photos':
        if (ad.status !== 'draft' && ad.photos.length === 1)
          return refuse(409, 'last_photo');
        return store({
          ...ad,
          photos: ad.photos.filter(({ id }) => id !== photoId),
        });
      case 'put photo-order':
        return store({
          ...ad,
          photos: (body as PhotoOrder).photoIds.map(buildPhoto),
        });
      default:
        return [200, ad];
    }
  }

  http.onGet('postcodes/ls61an').reply(200, HEADINGLEY);
  http.onAny(/^ads/).reply(async (config) => {
    const reply = answer(config);
    const request = `${config.method} ${config.url?.split('/')[2] ?? 'ad'}`;
    if (config.method !== 'get') server.writes.push(request);
    server.afterRequest(request);
    return reply;
  });
  return server;
}
