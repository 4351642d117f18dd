import { I18n } from 'i18n-js';

import { capture } from './en/capture';
import { common } from './en/common';
import { dashboard } from './en/dashboard';
import { holeshots } from './en/holeshots';
import { packages } from './en/packages';
import { playback } from './en/playback';
import { recording } from './en/recording';
import { settings } from './en/settings';
import { sharing } from './en/sharing';
import { trips } from './en/trips';

const en = { capture, common, dashboard, holeshots, packages, playback, recording, settings, sharing, trips };

/** A plural entry is selected by the `count` value. */
type Message = string | { one: string; other: string };

type KeyPaths<Catalog> = {
  [Key in keyof Catalog & string]: Catalog[Key] extends Message ? Key : `${Key}.${KeyPaths<Catalog[Key]>}`;
}[keyof Catalog & string];

export type MessageKey = KeyPaths<typeof en>;

const i18n = new I18n({ en }, { locale: 'en' });

// One pass, because the default would also expand a placeholder inside a value, such as a trip's name.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]));

export function translate(key: MessageKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
