import { type ComponentProps, type ComponentType, type ReactElement, useState } from 'react';

import { ListRow } from '@/components/ui/list-row';

export interface SettingSheetProps {
  onClose: () => void;
}

interface SheetRowProps extends Omit<ComponentProps<typeof ListRow>, 'onPress'> {
  sheet: ComponentType<SettingSheetProps>;
}

/** A row that opens `sheet`. The sheet is mounted each time, so it starts from the stored value. */
export function SheetRow({ sheet: SettingSheet, ...rowProps }: SheetRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && <SettingSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
