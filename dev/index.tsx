/* eslint-disable @typescript-eslint/no-require-imports -- Each branch imports modules that throw on the other platform. */
import type * as Preview from './preview/startPreview';
import type * as Phone from './startOnPhone';

if (process.env.EXPO_OS === 'web') (require('./preview/startPreview') as typeof Preview).startPreview();
else (require('./startOnPhone') as typeof Phone).startOnPhone();
