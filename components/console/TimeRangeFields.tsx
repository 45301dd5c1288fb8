import type { FieldPathByValue, FieldValues, UseFormReturn } from 'react-hook-form';
import { DateTimeField } from '@/components/inputs/DateTimeField';
import { formatTimeZoneName } from '@/utils/timeZones';

type TimeRangeValues = FieldValues & { startsAt: string; endsAt: string };

interface TimeRangeFieldsProps<Values extends TimeRangeValues, Output extends FieldValues> {
  form: UseFormReturn<Values, unknown, Output>;
  timeZone: string;
}

const parseWallClock = (value: string) => Date.parse(`${value}:00Z`);

/** The start and end in the event's zone. Moving the start moves the end with it. */
export function TimeRangeFields<Values extends TimeRangeValues, Output extends FieldValues>({
  form,
  timeZone,
}: TimeRangeFieldsProps<Values, Output>) {
  const startName = 'startsAt' as FieldPathByValue<Values, string>;
  const endName = 'endsAt' as FieldPathByValue<Values, string>;

  function shiftEnd(start: string, previousStart: string) {
    const endMs =
      parseWallClock(form.getValues().endsAt) +
      parseWallClock(start) -
      parseWallClock(previousStart);
    form.setValue(endName, new Date(endMs).toISOString().slice(0, 16) as Values[typeof endName]);
  }

  return (
    <>
      <DateTimeField
        control={form.control}
        name={startName}
        label="Start"
        onBeforeChange={shiftEnd}
      />
      <DateTimeField
        control={form.control}
        name={endName}
        label="End"
        hint={`Times are in the event's zone: ${formatTimeZoneName(timeZone)}.`}
      />
    </>
  );
}
