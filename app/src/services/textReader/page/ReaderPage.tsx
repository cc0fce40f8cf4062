'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';
import type { Reading } from '../types';
import { readInWorker } from './readInWorker';

export interface ReaderPageProps {
  /** A call, since Expo sends every plain prop across again on each render. */
  getPhoto: () => Promise<string>;
  onProgress: (share: number) => void;
  onRead: (reading: Reading) => void;
  onFailure: (message: string) => void;
  dom?: DOMProps;
}

/** The hidden page that reads one photo on a phone. Expo requires the default export. */
export default function ReaderPage({ getPhoto, onProgress, onRead, onFailure }: ReaderPageProps) {
  const read = useEffectEvent((signal: AbortSignal) =>
    getPhoto()
      .then((uri) => readInWorker(uri, { signal, onProgress }))
      .then(onRead, (error) => signal.aborted || onFailure(String(error))),
  );

  useEffect(() => {
    const reading = new AbortController();
    void read(reading.signal);
    return () => reading.abort();
  }, []);

  return null;
}
