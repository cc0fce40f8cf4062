import { act, render, screen } from '@testing-library/react-native';
import { readText, TextReaderHost } from '../../src/services/textReader';
import ReaderPage from '../../src/services/textReader/page/ReaderPage';

const page = () => screen.UNSAFE_queryByType(ReaderPage);

async function startReading(options = {}) {
  render(<TextReaderHost />);
  expect(page()).toBeNull();
  let outcome;
  await act(async () => {
    outcome = readText('data:photo', options).catch((error) => error.message);
  });
  return { outcome, props: page()!.props };
}

test('the hidden page gets the photo, reports back and then goes', async () => {
  const onProgress = jest.fn();
  const { outcome, props } = await startReading({ onProgress });
  expect(await props.getPhoto()).toBe('data:photo');
  props.onProgress(0.5);
  expect(onProgress).toHaveBeenCalledWith(0.5);
  await act(async () => props.onRead({ text: 'Milk', confidence: 0.1 }));
  expect(await outcome).toEqual({ text: 'Milk', confidence: 0.1 });
  expect(page()).toBeNull();
});

test('cancelling takes the page away', async () => {
  const reading = new AbortController();
  const { outcome } = await startReading({ signal: reading.signal });
  await act(async () => reading.abort());
  expect(await outcome).toMatch(/cancelled/);
  expect(page()).toBeNull();
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])('%s fails the reading', async (event) => {
  const { outcome, props } = await startReading();
  await act(async () => props.dom[event]());
  expect(await outcome).toMatch(/system ended/);
  expect(page()).toBeNull();
});
