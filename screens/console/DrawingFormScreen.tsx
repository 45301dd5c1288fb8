import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import type { ApiSchema } from '@/api/types';
import { FormLoader } from '@/components/forms/FormLoader';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/inputs/TextField';
import type { StackNavigation, StackScreenProps } from '@/navigators/types';
import { drawingFormSchema } from '@/schemas/challenges';
import { useDeleteDrawing, useSaveDrawing, useStaffDrawing } from '@/services/drawings';

function DrawingForm({ eventId, drawing }: { eventId: string; drawing?: ApiSchema<'Drawing'> }) {
  const navigation = useNavigation<StackNavigation>();
  const saveDrawing = useSaveDrawing(eventId, drawing?.id);
  const deleteDrawing = useDeleteDrawing(eventId);
  const form = useForm({
    resolver: zodResolver(drawingFormSchema),
    defaultValues: { prize: drawing?.prize ?? '' },
  });
  return (
    <FormScreen
      form={form}
      title={drawing ? 'Edit drawing' : 'New drawing'}
      version={drawing?.version}
      onSubmit={(values, version) => saveDrawing.mutateAsync({ ...values, version })}
      deletion={
        drawing && {
          label: 'Delete drawing',
          title: `Delete ${drawing.prize}?`,
          message: drawing.drawnAt
            ? 'The record of its winner goes too, and he can win again.'
            : 'Members no longer see this prize.',
          onDelete: () => deleteDrawing.mutateAsync(drawing.id),
          onDeleted: () => navigation.popTo('ConsoleDrawings', { eventId }),
        }
      }
    >
      <TextField
        control={form.control}
        name="prize"
        label="Prize"
        placeholder="Free registration next year"
        hint="The points needed to enter, and the rules, are in Event details."
      />
    </FormScreen>
  );
}

function ExistingDrawingForm({ eventId, drawingId }: { eventId: string; drawingId: string }) {
  return (
    <FormLoader title="Edit drawing" query={useStaffDrawing(drawingId)}>
      {(drawing) => <DrawingForm eventId={eventId} drawing={drawing} />}
    </FormLoader>
  );
}

export function DrawingFormScreen({ route }: StackScreenProps<'DrawingForm'>) {
  const { eventId, drawingId } = route.params;
  return drawingId ? (
    <ExistingDrawingForm eventId={eventId} drawingId={drawingId} />
  ) : (
    <DrawingForm eventId={eventId} />
  );
}
