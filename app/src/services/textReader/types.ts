export interface Reading {
  text: string;
  /** From 0 to 1. It says how clear the print was, never that the text is right. */
  confidence: number;
}

export interface ReadOptions {
  /** Aborting stops the work, and the promise rejects. */
  signal?: AbortSignal;
  /** The share of the work that is done, from 0 to 1. */
  onProgress?: (share: number) => void;
}

/** `uri` is a `data:` address, as `pickPhoto` gives. */
export type ReadText = (uri: string, options?: ReadOptions) => Promise<Reading>;

/** Below this, the user must correct or confirm the text before it is judged. */
export const CONFIDENT = 0.7;
