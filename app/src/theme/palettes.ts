import type { Level } from '@scanner/core/model';

/** A colour with a meaning. Selection borrows Suitable's, and premium borrows Caution's. */
export type Tone = Level | 'action' | 'selected' | 'premium' | 'neutral';

export interface ToneColors {
  /** A solid ground. Text on it is `onFill`. */
  fill: string;
  /** For text and icons on a card, the background or `tint`. */
  text: string;
  tint: string;
  edge: string;
}

export interface Palette {
  scheme: 'dark' | 'light';
  background: string;
  card: string;
  hairline: string;
  /** The border of a field or an outlined button, strong enough to find the control by. */
  outline: string;
  text: string;
  mutedText: string;
  onFill: string;
  /** Lies over a blur, so that text stays readable whatever the camera or a list puts behind it. */
  frost: string;
  scrim: string;
  tones: Record<Tone, ToneColors>;
}

const PINK = '#ff3e7f';
const GREEN = '#2fe6b8';
const YELLOW = '#ffd23f';
const RED = '#ff5a5a';
const INK = '#241933';

const tone = (fill: string, text = fill): ToneColors => ({ fill, text, tint: `${fill}1a`, edge: `${text}80` });

const tones = (colors: Record<Level | 'action' | 'neutral', ToneColors>): Palette['tones'] => ({
  ...colors,
  selected: colors.suitable,
  premium: colors.caution,
});

export const DARK: Palette = {
  scheme: 'dark',
  background: '#1b1330',
  card: '#241a3d',
  hairline: '#ffffff17',
  outline: '#ffffff47',
  text: '#fff6e9',
  mutedText: '#bdb2c4',
  onFill: INK,
  frost: '#271c44e6',
  scrim: '#00000099',
  tones: tones({
    action: tone(PINK),
    suitable: tone(GREEN),
    caution: tone(YELLOW),
    conflict: tone(RED),
    neutral: tone('#bdb2c4'),
  }),
};

export const LIGHT: Palette = {
  scheme: 'light',
  background: '#fdf8f0',
  card: '#ffffff',
  hairline: `${INK}1a`,
  outline: `${INK}52`,
  text: INK,
  mutedText: '#645a70',
  onFill: INK,
  frost: '#ffffffeb',
  scrim: '#00000080',
  tones: tones({
    action: tone(PINK, '#c8175a'),
    suitable: tone(GREEN, '#08745b'),
    caution: tone(YELLOW, '#856200'),
    conflict: tone(RED, '#c22727'),
    neutral: tone('#bdb2c4', '#645a70'),
  }),
};
