import { useEffect, useRef, useState } from 'react';
import { pickPhoto, type PhotoSource } from '../../services/photos';
import { readText, type Reading } from '../../services/textReader';

export type PhotoProblem = 'cameraDenied' | 'cameraFailed' | 'notAnImage' | 'noText' | 'readerFailed';

export type ReadingState = { kind: 'idle'; problem?: PhotoProblem } | { kind: 'reading'; uri?: string; share: number };

/** A reader that reports nothing for this long has stopped. */
const STALLED_MS = 90_000;

/** Takes or picks a photo and reads it. `onRead` is called only for a photo that holds text. */
export function usePhotoReading(onRead: (uri: string, reading: Reading) => void) {
  const [state, setState] = useState<ReadingState>({ kind: 'idle' });
  const current = useRef<AbortController>(undefined);

  function stop(problem?: PhotoProblem) {
    current.current?.abort();
    setState({ kind: 'idle', problem });
  }

  useEffect(() => () => current.current?.abort(), []);

  useEffect(() => {
    if (state.kind !== 'reading') return;
    const timer = setTimeout(() => stop('readerFailed'), STALLED_MS);
    return () => clearTimeout(timer);
  }, [state]);

  async function start(source: PhotoSource) {
    stop();
    const { signal } = (current.current = new AbortController());
    const show = (next: ReadingState) => void (signal.aborted || setState(next));

    const photo = await pickPhoto(source, () => show({ kind: 'reading', share: 0 }));
    if (photo.kind === 'cancelled' || signal.aborted) return;
    if (photo.kind !== 'picked') return show({ kind: 'idle', problem: photo.kind });

    const onProgress = (share: number) => show({ kind: 'reading', uri: photo.uri, share });
    onProgress(0);
    const reading = await readText(photo.uri, { signal, onProgress }).catch(() => undefined);
    if (signal.aborted) return;
    if (!reading?.text) return show({ kind: 'idle', problem: reading ? 'noText' : 'readerFailed' });
    onRead(photo.uri, reading);
    show({ kind: 'idle' });
  }

  return { state, start, cancel: () => stop() };
}
