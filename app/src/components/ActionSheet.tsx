import { DividedList, ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

interface ActionSheetProps extends Pick<SheetProps, 'title' | 'onClose' | 'children'> {
  actions: ListRowProps[];
}

/** A menu that closes when an action is chosen. */
export function ActionSheet({ title, onClose, actions, children }: ActionSheetProps) {
  function runAction(action: ListRowProps) {
    onClose();
    return action.onPress?.();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <DividedList>
        {actions.map((action) => (
          <ListRow key={action.title} trailing={null} {...action} onPress={() => runAction(action)} />
        ))}
      </DividedList>
    </Sheet>
  );
}
