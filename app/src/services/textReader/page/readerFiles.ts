/**
 * The reader's files are scripts that each leave one string on the page. On iOS the page is a `file:` address,
 * where a script tag is the only way to load another file.
 */
export const READER_FOLDER = 'reader';

/** Tesseract's names for its models. */
export const LANGUAGES = ['eng', 'vie', 'fra', 'deu'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Gzipped, in base64. */
const BINARY_FILES = ['onnxRuntime', 'lineFinder', 'letterReader', 'alphabet', 'tesseract', ...LANGUAGES] as const;
const READER_FILES = ['worker', ...BINARY_FILES] as const;

export type BinaryFile = (typeof BINARY_FILES)[number];
export type ReaderFile = (typeof READER_FILES)[number];

function loadFile(folder: string, name: ReaderFile): Promise<string> {
  const script: HTMLScriptElement & { contents?: string } = document.createElement('script');
  return new Promise<string>((resolve, reject) => {
    script.onload = script.onerror = () =>
      script.contents ? resolve(script.contents) : reject(new Error(`The text reader's ${name} file did not load.`));
    script.src = `${folder}/${name}.js`;
    document.head.append(script);
  }).finally(() => script.remove());
}

export async function loadReaderFiles(baseUrl: string): Promise<Record<ReaderFile, string>> {
  const folder = `${baseUrl.replace(/\/$/, '')}/${READER_FOLDER}`;
  const files = await Promise.all(READER_FILES.map(async (name) => [name, await loadFile(folder, name)] as const));
  return Object.fromEntries(files) as Record<ReaderFile, string>;
}
