import { useNavigation } from '@react-navigation/native';
import { type FieldValues, useWatch } from 'react-hook-form';
import { PickerField, type PickerOption } from '@/components/inputs/PickerField';
import type { FormFieldProps } from '@/components/inputs/TextField';
import { useSessionOptions } from '@/hooks/useSessionOptions';
import { useSessions } from '@/services/sessions';

interface SessionPickerFieldProps<Values extends FieldValues> extends FormFieldProps<
  Values,
  string | string[]
> {
  eventId: string;
  /** Listed first, for a field that may name no session. */
  defaultOption?: PickerOption;
}

/** Picks one of the event's sessions. A cancelled one is listed only while it is the value. */
export function SessionPickerField<Values extends FieldValues>({
  eventId,
  defaultOption,
  ...fieldProps
}: SessionPickerFieldProps<Values>) {
  const navigation = useNavigation();
  const selectedId: string = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const sessions = useSessions(eventId).data ?? [];
  const cancelledIds = new Set(sessions.filter((item) => item.isCancelled).map(({ id }) => id));
  const options = useSessionOptions(eventId).options.filter(
    ({ value }) => value === selectedId || !cancelledIds.has(value),
  );
  const addAction = {
    label: 'Add a session',
    onPress: () => navigation.navigate('SessionForm', { eventId }),
  };
  return (
    <PickerField
      {...fieldProps}
      options={defaultOption ? [defaultOption, ...options] : options}
      placeholder="Choose a session"
      emptyMessage="This event has no sessions yet."
      addAction={options.length === 0 ? addAction : undefined}
    />
  );
}
