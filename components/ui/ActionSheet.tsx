import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export type SheetAction = Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'
> & {
  onPress(): void;
};

interface ActionSheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  /** `false` entries are skipped, so that an action can be conditional. */
  actions: (SheetAction | false)[];
}

/** A menu: a stack of action cards that closes when one is chosen. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {actions.map(
        (action) =>
          action && (
            <ListRow
              key={action.title}
              {...action}
              trailingIcon={null}
              onPress={() => {
                sheetProps.onClose();
                action.onPress();
              }}
            />
          ),
      )}
    </Sheet>
  );
}
