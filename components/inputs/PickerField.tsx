import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { AppButton } from '@/components/buttons/AppButton';
import type { Option } from '@/components/buttons/SegmentedControl';
import { AppText } from '@/components/ui/AppText';
import { NoSearchResults } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { filterBySearch } from '@/utils/search';
import { FieldFrame } from './FieldFrame';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import { SelectBox } from './SelectBox';
import type { FormFieldProps } from './TextField';

const MIN_SEARCHABLE_OPTION_COUNT = 8;
/** The sheet is not virtualized, so the rest of a long list is reached by searching. */
const MAX_VISIBLE_OPTION_COUNT = 30;

export type PickerOption = Option<string> & { description?: string };

interface PickerFieldProps<Values extends FieldValues> extends FormFieldProps<
  Values,
  string | string[]
> {
  options: PickerOption[];
  placeholder?: string;
  /** Shown in the sheet when there are no options. */
  emptyMessage?: string;
  /** Opens the form that creates an option, over this one, which keeps its values. */
  addAction?: { label: string; onPress(): void };
}

/** Picks from a searchable sheet: one value for a string field, several for an array field. */
export function PickerField<Values extends FieldValues>({
  control,
  name,
  options,
  placeholder,
  emptyMessage = 'There is nothing to choose from yet.',
  addAction,
  ...frameProps
}: PickerFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const isMultiple = Array.isArray(field.value);
  const selectedValues: string[] = isMultiple ? field.value : [field.value];
  const matches = filterBySearch(
    options,
    query,
    ({ label, description = '' }) => `${label} ${description}`,
  );
  const selectedOptions = selectedValues.flatMap(
    (value) => options.find((option) => option.value === value) ?? [],
  );
  // A selected option stays reachable even when it is beyond the visible limit.
  const visibleOptions = matches.filter(
    ({ value }, index) => index < MAX_VISIBLE_OPTION_COUNT || selectedValues.includes(value),
  );

  function closeSheet() {
    setIsOpen(false);
    setQuery('');
  }

  function selectValue(value: string) {
    if (!isMultiple) {
      field.onChange(value);
      closeSheet();
    } else if (selectedValues.includes(value)) {
      field.onChange(selectedValues.filter((selectedValue) => selectedValue !== value));
    } else {
      field.onChange([...selectedValues, value]);
    }
  }

  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <SelectBox
        label={frameProps.label}
        value={selectedOptions.map(({ label }) => label).join(', ')}
        placeholder={placeholder}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={frameProps.label} isOpen={isOpen} onClose={closeSheet}>
        {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
          <SearchField placeholder="Search" value={query} onChange={setQuery} />
        )}
        {options.length === 0 && <AppText color="onSurfaceVariant">{emptyMessage}</AppText>}
        {options.length > 0 && matches.length === 0 && <NoSearchResults query={query} />}
        {visibleOptions.map(({ value, label, description }) => (
          <OptionRow
            key={value}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={label}
            description={description}
            isSelected={selectedValues.includes(value)}
            onPress={() => selectValue(value)}
          />
        ))}
        {matches.length > visibleOptions.length && (
          <AppText variant="metadata">Search to see more.</AppText>
        )}
        {addAction && (
          <AppButton
            variant="tonal"
            icon="add"
            label={addAction.label}
            onPress={() => {
              closeSheet();
              addAction.onPress();
            }}
          />
        )}
        {isMultiple && <AppButton label="Done" onPress={closeSheet} />}
      </Sheet>
    </FieldFrame>
  );
}
