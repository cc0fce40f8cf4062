import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import ReaderPage, { type ReaderPageProps } from './page/ReaderPage';
import type { Reading, ReadText } from './types';

type Job = Omit<ReaderPageProps, 'dom'> & { id: number };

const useJob = create<{ job?: Job }>(() => ({}));
let lastId = 0;

/** Hermes has no WebAssembly, so a phone reads in a hidden web view. `TextReaderHost` must be mounted. */
export const readText: ReadText = (uri, { signal, onProgress } = {}) => {
  const id = (lastId += 1);
  return new Promise<Reading>((resolve, reject) => {
    const onFailure = (message: string) => reject(new Error(message));
    if (signal?.aborted) return onFailure('The reading was cancelled.');
    signal?.addEventListener('abort', () => onFailure('The reading was cancelled.'));
    useJob.getState().job?.onFailure('Another photo took its place.');
    useJob.setState({
      job: { id, getPhoto: async () => uri, onProgress: (share) => onProgress?.(share), onRead: resolve, onFailure },
    });
  }).finally(() => useJob.setState(({ job }) => ({ job: job?.id === id ? undefined : job })));
};

/** The web view lives for one reading. Taking it away stops the work and gives its memory back. */
export const TextReaderHost = memo(function TextReaderHost(): ReactNode {
  const { job } = useJob();
  if (!job) return null;
  const { id, ...actions } = job;
  // By default a page that the system ends is loaded again, and would run out of memory again.
  const onEnded = () => job.onFailure('The system ended the reader.');
  return (
    <View aria-hidden style={styles.hidden}>
      <ReaderPage key={id} {...actions} dom={{ onContentProcessDidTerminate: onEnded, onRenderProcessGone: onEnded }} />
    </View>
  );
});

const styles = StyleSheet.create({
  // A web view with no size may be suspended.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0.01, overflow: 'hidden', pointerEvents: 'none' },
});
