import { useRef, type ReactElement } from 'react';

import { BottomSheet, type SheetProps } from '@/components/ui/bottom-sheet';
import type { IconName } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';

export type SheetAction = {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  subtitle?: string;
  destructive?: boolean;
  disabled?: boolean;
};

type ActionSheetProps = SheetProps & { actions: readonly SheetAction[] };

/** Runs the chosen action after the sheet has closed, so keep it mounted and toggle `visible`. */
export function ActionSheet({ actions, onClosed, ...sheetProps }: ActionSheetProps): ReactElement {
  const selectedActionRef = useRef<SheetAction | null>(null);

  function selectAction(action: SheetAction): void {
    selectedActionRef.current = action;
    sheetProps.onClose();
  }

  function runSelectedAction(): void {
    const action = selectedActionRef.current;
    selectedActionRef.current = null;
    onClosed?.();
    action?.onPress();
  }

  return (
    <BottomSheet {...sheetProps} onClosed={runSelectedAction}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.subtitle}
            icon={action.icon}
            destructive={action.destructive}
            disabled={action.disabled}
            chevron={false}
            onPress={() => selectAction(action)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
