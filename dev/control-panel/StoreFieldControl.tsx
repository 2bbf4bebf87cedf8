import type { ReactElement } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { Chip } from '@/components/ui/chip';
import { ControlGroup } from '@/dev/control-panel/ControlGroup';

interface StoreFieldControlProps<State, Field extends keyof State> {
  title: string;
  store: StoreApi<State>;
  field: Field;
  options: readonly (State[Field] & string)[];
}

/** "notPaired" → "Not paired" */
function formatOption(option: string): string {
  return option[0].toUpperCase() + option.slice(1).replace(/[A-Z]/g, ' $&').toLowerCase();
}

/** One chip for each value that a field of a fake's store can take. */
export function StoreFieldControl<State, Field extends keyof State>({
  title,
  store,
  field,
  options,
}: StoreFieldControlProps<State, Field>): ReactElement {
  const value = useStore(store, (state) => state[field]);
  return (
    <ControlGroup title={title}>
      {options.map((option) => (
        <Chip
          key={option}
          label={formatOption(option)}
          isSelected={option === value}
          onPress={() => store.setState((state) => ({ ...state, [field]: option }))}
        />
      ))}
    </ControlGroup>
  );
}
