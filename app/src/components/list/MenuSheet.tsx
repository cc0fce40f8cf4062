import { ListRow, type ListRowProps } from '../ListRow';
import { Sheet } from '../Sheet';

export type MenuItem = Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'tone'> & { onPress: () => unknown };

interface Props {
  title: string;
  /** `false` leaves an item out. */
  items: (MenuItem | false)[];
  onClose: () => void;
}

/** It closes before the chosen item acts, so that the item may open a sheet of its own. */
export function MenuSheet({ title, items, onClose }: Props) {
  const choose = ({ onPress }: MenuItem) => {
    onClose();
    setTimeout(onPress);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      {items.map(
        (item) => item && <ListRow key={item.title} {...item} trailing={false} onPress={() => choose(item)} />,
      )}
    </Sheet>
  );
}
