import type { ThemeName } from '../lib/model/settings';

export interface Palette {
  background: string;
  surface: string;
  tint: string;
  text: string;
  mutedText: string;
  primary: string;
  /** Text on primary, waypoint, good, fair or poor. */
  onFill: string;
  waypoint: string;
  good: string;
  goodTint: string;
  fair: string;
  fairTint: string;
  /** Also marks destructive actions. */
  poor: string;
  poorTint: string;
  outline: string;
  border: string;
  mapLand: string;
  mapWater: string;
  mapShoreline: string;
}

export type ColorRole = keyof Palette;

/** Slow to fast. */
export type SpeedRamp = readonly [string, string, string, string];

export const PALETTES: Record<ThemeName, Palette> = {
  'contrast-light': {
    background: '#F2F6FA',
    surface: '#FFFFFF',
    tint: '#E1EDF8',
    text: '#071828',
    mutedText: '#394E64',
    primary: '#004A87',
    onFill: '#FFFFFF',
    waypoint: '#8F2F00',
    good: '#005A32',
    goodTint: '#DFF5E8',
    fair: '#6B4100',
    fairTint: '#FFF0D1',
    poor: '#991010',
    poorTint: '#FDE9E9',
    outline: '#6F859B',
    border: '#C9D5E2',
    mapLand: '#F6F1E4',
    mapWater: '#CDE3F2',
    mapShoreline: '#5F87A5',
  },
  'contrast-dark': {
    background: '#06111C',
    surface: '#112231',
    tint: '#15334D',
    text: '#FFFFFF',
    mutedText: '#B9CADB',
    primary: '#7CC7FF',
    onFill: '#06111C',
    waypoint: '#FFB070',
    good: '#6BE59B',
    goodTint: '#0D301F',
    fair: '#FFD465',
    fairTint: '#382A08',
    poor: '#FFA3A3',
    poorTint: '#3C1214',
    outline: '#6A8299',
    border: '#2A4055',
    mapLand: '#1C2B38',
    mapWater: '#08213A',
    mapShoreline: '#4F7A9C',
  },
};

export const SPEED_RAMPS: Record<ThemeName, SpeedRamp> = {
  'contrast-light': ['#1B2A9B', '#8A1FA8', '#D92F52', '#F58A00'],
  'contrast-dark': ['#6EA8FF', '#C77DFF', '#FF6B81', '#FFC247'],
};

/** Behind photos and videos, in both themes. */
export const MEDIA_BACKGROUND = '#000000';
