import { ActivityIndicator } from 'react-native';
import { ListRow, Notice, useInk, type ListRowProps } from '../../components';
import { useAction } from '../../hooks/useAction';

/** A row that does something slow, with its progress in the row and any failure under it. */
export function ActionRow({ action, ...row }: ListRowProps & { action: () => Promise<unknown> }) {
  const { run, busy, error } = useAction(action);
  const ink = useInk('muted');
  return (
    <>
      <ListRow
        {...row}
        disabled={busy}
        onPress={run}
        trailing={busy ? <ActivityIndicator aria-hidden color={ink} /> : undefined}
      />
      {error !== undefined && <Notice tone="conflict" message={error} />}
    </>
  );
}
