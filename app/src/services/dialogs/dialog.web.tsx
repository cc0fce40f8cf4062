import { create } from 'zustand';
import { Button, Sheet, Text } from '../../components';
import { MayOverlayContext } from '../../components/sheetTurns';
import type { Question } from './question';

const useOpenQuestion = create<{ open?: Question & { answer: (confirmed: boolean) => void } }>(() => ({}));

export const ask = (question: Question): Promise<boolean> =>
  new Promise<boolean>((answer) => useOpenQuestion.setState({ open: { ...question, answer } })).finally(() =>
    useOpenQuestion.setState({ open: undefined }),
  );

/** `Alert.alert` does nothing in a browser. */
export function DialogHost() {
  const { open } = useOpenQuestion();
  if (!open) return null;
  return (
    <MayOverlayContext value>
      <Sheet
        title={open.title}
        onClose={() => open.answer(false)}
        footer={
          <>
            <Button kind="danger" label={open.confirm} onPress={() => open.answer(true)} />
            <Button kind="outline" label={open.cancel} onPress={() => open.answer(false)} />
          </>
        }
      >
        <Text>{open.message}</Text>
      </Sheet>
    </MayOverlayContext>
  );
}
