import { Linking } from 'react-native';
import { forgetOpeningLink, getOpeningLink, watchLinks } from './opening-link';

function openWindow(link: string | null): {
  receive: (url: string) => void;
  close: () => void;
} {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  const listen = jest
    .spyOn(Linking, 'addEventListener')
    .mockReturnValue({ remove: jest.fn() } as never);
  const close = watchLinks();
  return { receive: (url) => listen.mock.lastCall?.[1]({ url }), close };
}

it('holds the latest link until it is forgotten', async () => {
  const { receive, close } = openWindow('flatshare://ads/1');
  expect(await getOpeningLink()).toBe('flatshare://ads/1');
  receive('flatshare://ads/2');
  expect(await getOpeningLink()).toBe('flatshare://ads/2');
  forgetOpeningLink();
  expect(await getOpeningLink()).toBeNull();
  close();
});

it.each(['flatshare://ads/3', null])(
  "takes a new window's own link (%s), and not the last one's",
  async (link) => {
    const first = openWindow(null);
    first.receive('flatshare://ads/2');
    first.close();
    const second = openWindow(link);
    expect(await getOpeningLink()).toBe(link);
    second.close();
  },
);
