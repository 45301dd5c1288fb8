import { FIELD_LIMITS } from '@/api/generated/limits';
import type { ApiSchema } from '@/api/types';
import { PostComposer } from '@/components/posts/PostComposer';
import { useAskQuestion } from '@/services/questions';
import { showToast } from '@/utils/toast';

export function QuestionComposer({ session }: { session: ApiSchema<'Session'> }) {
  const askQuestion = useAskQuestion(session);
  return (
    <PostComposer
      parentId={session.id}
      label="Ask a question"
      maxLength={FIELD_LIMITS.QuestionInput.body}
      // A new question has no upvotes, so it may be listed off screen.
      onSubmit={(input) =>
        askQuestion.mutateAsync(input, { onSuccess: () => showToast('success', 'Question posted') })
      }
    />
  );
}
