import type { ReactElement } from 'react';
import type { Icon } from './icons/IconFrame';
import { ListGroup, ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  icon: Icon;
  isDestructive?: boolean;
  onPress(): void;
}

interface Props {
  title: string;
  items: MenuItem[];
  onClose(): void;
}

/** A sheet of actions. It closes before running the chosen one. */
export function MenuSheet({ title, items, onClose }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {items.map(item => (
          <ListRow
            key={item.label}
            title={item.label}
            icon={item.icon}
            color={item.isDestructive ? 'destructive' : 'action'}
            trailing={null}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
