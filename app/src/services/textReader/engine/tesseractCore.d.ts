/** The part of Tesseract's C++ interface that the reader calls. The package has no types. */
declare module 'tesseract.js-core/tesseract-core-simd-lstm.js' {
  interface BaseApi {
    Init(dataPath: null, language: string, engineMode: number): number;
    SetVariable(name: string, value: string): boolean;
    SetImageFile(exifOrientation: number, angle: number): number;
    GetTSVText(page: number): string;
    Recognize(monitor: null): number;
  }

  export default function loadCore(options: { wasmBinary: Uint8Array; printErr(): void }): Promise<{
    FS: { writeFile(path: string, data: Uint8Array): void };
    TessBaseAPI: new () => BaseApi;
  }>;
}
