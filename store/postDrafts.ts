import { create } from 'zustand';
import { useCredentialsStore } from './credentials';

interface PostDraft {
  text: string;
  /** Set by the first attempt to send `text`, and reused by every retry of it. */
  idempotencyKey?: string;
}

const EMPTY_DRAFT: PostDraft = { text: '' };

/** Unsent questions and comments by session or page id. They outlast a tab or screen change. */
const useDraftStore = create<Record<string, PostDraft>>(() => ({}));

useCredentialsStore.subscribe(({ credentials }) => {
  if (!credentials) useDraftStore.setState({}, true);
});

export function usePostDraft(parentId: string): PostDraft {
  return useDraftStore((drafts) => drafts[parentId] ?? EMPTY_DRAFT);
}

export function setPostDraft(parentId: string, draft: PostDraft): void {
  useDraftStore.setState({ [parentId]: draft });
}
