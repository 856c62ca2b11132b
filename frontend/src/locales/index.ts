import { I18n } from 'i18n-js';
import { account } from './en/account';
import { ad } from './en/ad';
import { card } from './en/card';
import { common } from './en/common';
import { editor } from './en/editor';
import { filters } from './en/filters';
import { home } from './en/home';
import { labels } from './en/labels';
import { map } from './en/map';
import { messages } from './en/messages';
import { myAds } from './en/my-ads';
import { roomWanted } from './en/room-wanted';
import { saved } from './en/saved';
import { search } from './en/search';
import { sources } from './en/sources';
import { support } from './en/support';
import { upgrade } from './en/upgrade';
import { welcome } from './en/welcome';

const en = {
  account,
  ad,
  card,
  common,
  editor,
  filters,
  home,
  labels,
  map,
  messages,
  myAds,
  roomWanted,
  saved,
  search,
  sources,
  support,
  upgrade,
  welcome,
};

type Phrase = string | { one: string; other: string };

type PathsOf<Tree> = {
  [Name in keyof Tree & (string | number)]: Tree[Name] extends Phrase
    ? `${Name}`
    : `${Name}.${PathsOf<Tree[Name]>}`;
}[keyof Tree & (string | number)];

export type TextKey = PathsOf<typeof en>;

const i18n = new I18n({ en });

export function t(
  key: TextKey,
  options?: Record<string, string | number>,
): string {
  return i18n.t(key, options);
}
