import { Tensor, type InferenceSession } from 'onnxruntime-web/wasm';
import { colourPlanes, type Pixels } from './pixels';

export interface Letter {
  text: string;
  confidence: number;
  /** How likely it is that a space comes before it. */
  spaceBefore: number;
}

export type ReadLetters = (strip: Pixels) => Promise<Letter[]>;

/** PP-OCR's recogniser. It copes with blur and glare, but drops spaces and knows few accents. */
export function createLetterReader(session: InferenceSession, alphabet: string): ReadLetters {
  // The model's first class is "nothing here" and its last is the space.
  const classes = ['', ...alphabet.trimEnd().split('\n'), ' '].map((text) => text.normalize('NFKC'));
  const space = classes.length - 1;
  const latin = [...classes.keys()].filter((index) => /^[!-~À-ɏ]$/.test(classes[index]!));

  return async (strip) => {
    const input = new Tensor('float32', colourPlanes(strip), [1, 3, strip.height, strip.width]);
    const chances = (await session.run({ x: input }))[session.outputNames[0]!]!.data as Float32Array;
    const letters: Letter[] = [];
    let previous = 0;
    let spaceBefore = 0;
    for (let offset = 0; offset < chances.length; offset += classes.length) {
      const chanceOf = (index: number) => chances[offset + index]!;
      const best = latin.reduce(
        (leader, index) => (chanceOf(index) > chanceOf(leader) ? index : leader),
        chanceOf(space) > chanceOf(0) ? space : 0,
      );
      if (best === 0 || best === space) {
        spaceBefore = Math.max(spaceBefore, chanceOf(space));
      } else if (best === previous) {
        const letter = letters.at(-1)!;
        letter.confidence = Math.max(letter.confidence, chanceOf(best));
      } else {
        letters.push({ text: classes[best]!, confidence: chanceOf(best), spaceBefore });
        spaceBefore = 0;
      }
      previous = best;
    }
    return letters;
  };
}
