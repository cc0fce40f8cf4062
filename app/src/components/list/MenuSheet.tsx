import { ListRow, type ListRowProps } from '../ListRow';
import { Sheet } from '../Sheet';

export type MenuItem = Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'tone'> & { onPress: () => unknown };

interface Props {
  title: string;
  /** `false` leaves an item out. */
  items: (MenuItem | false)[];
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: Props) {
  const choose = ({ onPress }: MenuItem) => {
    onClose();
    onPress();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      {items.map(
        (item) => item && <ListRow key={item.title} {...item} trailing={false} onPress={() => choose(item)} />,
      )}
    </Sheet>
  );
}
