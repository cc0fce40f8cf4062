import loadCore from 'tesseract.js-core/tesseract-core-simd-lstm.js';
import { LANGUAGES, type Language } from '../page/readerFiles';
import { inkOnPaper, type Pixels } from './pixels';
import type { Word } from './words';

export type ReadWords = (strip: Pixels, language: Language) => Word[];

const NEURAL_NETWORK_ONLY = 1;
const ONE_RAW_LINE = '13';
const WORD_LEVEL = '5';

function greyImageFile(strip: Pixels): Uint8Array {
  const header = new TextEncoder().encode(`P5 ${strip.width} ${strip.height} 255\n`);
  const file = new Uint8Array(header.length + strip.width * strip.height);
  file.set(header);
  file.set(inkOnPaper(strip), header.length);
  return file;
}

/** Tesseract. It knows spaces, accents and common words, but needs sharp print. */
export async function createWordReader(
  wasmBinary: Uint8Array,
  loadModel: (language: Language) => Promise<Uint8Array>,
): Promise<ReadWords> {
  const core = await loadCore({ wasmBinary, printErr() {} });
  const start = async (language: Language) => {
    core.FS.writeFile(`${language}.traineddata`, await loadModel(language));
    const reader = new core.TessBaseAPI();
    if (reader.Init(null, language, NEURAL_NETWORK_ONLY) !== 0) throw new Error(`The ${language} model is damaged.`);
    reader.SetVariable('tessedit_pageseg_mode', ONE_RAW_LINE);
    // Strips arrive dark on light, and trying the reverse would double the time.
    reader.SetVariable('tessedit_do_invert', '0');
    // No label has one, but a leaning l or I looks like it.
    reader.SetVariable('tessedit_char_blacklist', '\\');
    return [language, reader] as const;
  };
  const readers = new Map(await Promise.all(LANGUAGES.map(start)));

  return (strip, language) => {
    const reader = readers.get(language)!;
    core.FS.writeFile('/input', greyImageFile(strip));
    reader.SetImageFile(1, 0);
    reader.Recognize(null);
    return reader
      .GetTSVText(0)
      .split('\n')
      .map((row) => row.split('\t'))
      .filter((cells) => cells[0] === WORD_LEVEL && cells[11]?.trim())
      .map((cells) => ({ text: cells[11]!.trim(), confidence: Number(cells[10]) / 100 }));
  };
}
