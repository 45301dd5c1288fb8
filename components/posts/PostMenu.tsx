import { useState } from 'react';
import type { ApiSchema } from '@/api/types';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { REPORT_REASON_LABELS } from '@/constants/labels';
import { confirmBlock, useBlockMember } from '@/services/blocks';
import { type Post, useDeletePost, useReportPost, useSetPostStatus } from '@/services/posts';
import { useIsStaff, useProfile } from '@/services/profile';
import { requestConfirmation } from '@/store/confirmation';
import { showToast } from '@/utils/toast';

const REPORT_REASONS = Object.keys(REPORT_REASON_LABELS) as ApiSchema<'ReportReason'>[];

interface PostMenuProps {
  eventId: string;
  /** The menu is open while this is set. */
  post: Post | undefined;
  onClose(): void;
}

/** The status changes that staff can make to `post`. */
export function listStatusChanges({ kind, status }: Post) {
  if (status === 'hidden')
    return [{ status: 'open', title: 'Restore', icon: 'eye-outline' }] as const;
  const hiding = { status: 'hidden', title: 'Hide', icon: 'eye-off-outline' } as const;
  if (kind === 'comment') return [hiding];
  return status === 'open'
    ? ([{ status: 'answered', title: 'Mark answered', icon: 'checkmark' }, hiding] as const)
    : ([{ status: 'open', title: 'Mark unanswered', icon: 'arrow-undo-outline' }, hiding] as const);
}

/** What the viewer can do with a post: moderate it, delete it, report it or block its author. */
export function PostMenu({ eventId, post, onClose }: PostMenuProps) {
  const isStaff = useIsStaff();
  const viewerId = useProfile().data?.id;
  const setStatus = useSetPostStatus(eventId);
  const deletePost = useDeletePost(eventId);
  const reportPost = useReportPost();
  const blockMember = useBlockMember();
  const [reportedPost, setReportedPost] = useState<Post>();

  async function confirmDeletion(post: Post) {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${post.kind}?`,
      message: `It's removed for everyone${post.kind === 'question' ? ', with its upvotes' : ''}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletePost.mutate(post);
  }

  async function blockAuthor({ id, displayName }: ApiSchema<'MemberSummary'>) {
    if (!(await confirmBlock(displayName))) return;
    blockMember.mutate(id, { onSuccess: () => showToast('success', `${displayName} is blocked`) });
  }

  function sendReport(reason: ApiSchema<'ReportReason'>) {
    if (!reportedPost) return;
    reportPost.mutate(
      { ...reportedPost, reason },
      { onSuccess: () => showToast('success', 'Report sent', 'Staff will take a look.') },
    );
  }

  function listActions(post: Post): (SheetAction | false)[] {
    const { author } = post;
    const isOwn = author !== null && author.id === viewerId;
    return [
      ...(isStaff ? listStatusChanges(post) : []).map(({ status, title, icon }) => ({
        title,
        icon,
        onPress: () => setStatus.mutate({ ...post, status }),
      })),
      !isOwn &&
        !isStaff && {
          title: 'Report',
          subtitle: "The author isn't told who reported it",
          icon: 'flag-outline',
          tone: 'tertiary',
          onPress: () => setReportedPost(post),
        },
      !isOwn &&
        author !== null && {
          title: `Block ${author.displayName}`,
          icon: 'ban-outline',
          tone: 'error',
          onPress: () => blockAuthor(author),
        },
      (isOwn || isStaff) && {
        title: `Delete ${post.kind}`,
        icon: 'trash-outline',
        tone: 'error',
        onPress: () => confirmDeletion(post),
      },
    ];
  }

  return (
    <>
      <ActionSheet
        title={post?.kind === 'comment' ? 'Comment' : 'Question'}
        isOpen={post !== undefined}
        onClose={onClose}
        actions={post ? listActions(post) : []}
      />
      <ActionSheet
        title="What's wrong with it?"
        isOpen={reportedPost !== undefined}
        onClose={() => setReportedPost(undefined)}
        actions={REPORT_REASONS.map((reason) => ({
          title: REPORT_REASON_LABELS[reason],
          onPress: () => sendReport(reason),
        }))}
      />
    </>
  );
}
