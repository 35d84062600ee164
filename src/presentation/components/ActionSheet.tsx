import { RowGroup } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

interface Props {
  isOpen: boolean;
  onClose(): void;
  title: string;
  actions: SheetAction[];
}

/** A menu that closes when an action is chosen. */
export function ActionSheet({ isOpen, onClose, title, actions }: Props) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <RowGroup isOutlined>
        {actions.map(({ onPress, ...action }) => (
          <ListRow
            key={action.label}
            {...action}
            hasChevron={false}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
