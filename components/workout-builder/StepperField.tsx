import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/field-error';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { FigureInput } from '@/components/workout-builder/FigureInput';
import { useLayoutSize } from '@/lib/hooks/useLayoutSize';
import { useWindowLayout } from '@/lib/hooks/useWindowLayout';
import { type PlanField, stepValue } from '@/lib/plans/fields';
import { mergeClasses } from '@/lib/theme/mergeClasses';

const FIGURE_SIZES = {
  phone: { large: 56, medium: 40, inline: 30 },
  tablet: { large: 96, medium: 56, inline: 36 },
};
/** Raises the unit to the figure's baseline. */
const UNIT_OFFSET_EM = 0.15;

interface StepperFieldProps {
  label: string;
  field: PlanField;
  text: string;
  onChangeText: (text: string) => void;
  /** `inline` shows `label` beside the value. The others leave it to screen readers. */
  size: keyof typeof FIGURE_SIZES.phone;
  unit?: string;
  note?: string;
}

/** A value that can be typed or stepped. Its error appears once the rower has finished typing. */
export function StepperField({
  label,
  field,
  text,
  onChangeText,
  size,
  unit,
  note,
}: StepperFieldProps): ReactElement {
  const { isTablet } = useWindowLayout();
  const [isFocused, setIsFocused] = useState(false);
  const valueLayout = useLayoutSize();
  const unitLayout = useLayoutSize();
  const figureSize = FIGURE_SIZES[isTablet ? 'tablet' : 'phone'][size];
  const { value, error } = field.parse(text);
  const formattedText = value === undefined ? text : field.format(value);
  const visibleError = isFocused ? undefined : error;
  const hint = note ?? (formattedText === text ? undefined : `Reads as ${formattedText}`);

  function renderStepButton(direction: 1 | -1): ReactElement {
    const nextValue = stepValue(field, value, direction);
    return (
      <IconButton
        icon={direction > 0 ? Plus : Minus}
        label={`${direction > 0 ? 'Increase' : 'Decrease'} ${label.toLowerCase()}`}
        disabled={nextValue === value}
        onPress={() => onChangeText(field.format(nextValue))}
        className="bg-muted"
      />
    );
  }

  return (
    <View className="gap-1">
      <View className="flex-row items-center">
        {size === 'inline' && (
          <Text variant="label" maxFontSizeMultiplier={1.3} className="w-[30%]">
            {label}
          </Text>
        )}
        {renderStepButton(-1)}
        <View onLayout={valueLayout.onLayout} className="flex-1 flex-row justify-center">
          <FigureInput
            aria-label={label}
            value={text}
            maxSize={figureSize}
            maxWidth={valueLayout.width > 0 ? valueLayout.width - unitLayout.width : Infinity}
            onChangeText={onChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onChangeText(formattedText);
            }}
            className={mergeClasses(
              isFocused ? 'bg-muted' : 'bg-muted/0',
              visibleError && 'text-destructive',
            )}
          />
          <View
            onLayout={unitLayout.onLayout}
            className="justify-end"
            style={{ paddingBottom: figureSize * UNIT_OFFSET_EM }}
          >
            <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {unit}
            </Text>
          </View>
        </View>
        {renderStepButton(1)}
      </View>
      {visibleError !== undefined && <FieldError message={visibleError} />}
      {hint !== undefined && (
        <Text variant="caption" aria-live="polite" className="text-center">
          {hint}
        </Text>
      )}
    </View>
  );
}
