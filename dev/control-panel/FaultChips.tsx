import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';

interface FaultChipsProps<Fault> {
  options: readonly { value: Fault; label: string }[];
  fault: Fault | null;
  onChange: (fault: Fault | null) => void;
}

/** Selects at most one fault. Pressing the selected chip clears it. */
export function FaultChips<Fault>({
  options,
  fault,
  onChange,
}: FaultChipsProps<Fault>): ReactElement {
  return (
    <>
      {options.map(({ value, label }) => (
        <Chip
          key={label}
          label={label}
          isSelected={fault === value}
          onPress={() => onChange(fault === value ? null : value)}
        />
      ))}
    </>
  );
}
