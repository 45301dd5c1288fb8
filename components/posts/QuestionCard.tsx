import { memo } from 'react';
import type { ApiSchema } from '@/api/types';
import type { Post } from '@/services/posts';
import { PostCard } from './PostCard';
import { UpvotePill } from './UpvotePill';

interface QuestionCardProps {
  question: ApiSchema<'Question'>;
  onOpenMenu(post: Post): void;
  onToggleUpvote(question: ApiSchema<'Question'>): void;
}

/** Memoized, so that an upvote snapshot renders only the questions that it changes. */
export const QuestionCard = memo(function QuestionCard({
  question,
  onOpenMenu,
  onToggleUpvote,
}: QuestionCardProps) {
  const post: Post = { ...question, kind: 'question' };
  return (
    <PostCard
      post={post}
      onOpenMenu={() => onOpenMenu(post)}
      accessory={
        question.status !== 'hidden' && (
          <UpvotePill question={question} onToggle={() => onToggleUpvote(question)} />
        )
      }
    />
  );
});
