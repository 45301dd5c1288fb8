import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { IconAction } from '@/components/buttons/IconAction';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { useTheme } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Post } from '@/services/posts';
import { useCurrentTime, useDeviceTimeZone } from '@/store/deviceTime';
import { DELETED_MEMBER_NAME } from '@/utils/members';
import { joinMetadata } from '@/utils/text';
import { formatTimeAgo } from '@/utils/time';

interface PostCardProps {
  post: Post;
  onOpenMenu?(): void;
  /** Drawn beside the text: a question's upvote pill. */
  accessory?: ReactNode;
}

export function PostCard({
  post,
  onOpenMenu,
  accessory,
  children,
}: PropsWithChildren<PostCardProps>) {
  const { tw } = useTheme();
  const isOnline = useIsOnline();
  const { author, body, status, kind } = post;
  const authorName = author?.displayName ?? DELETED_MEMBER_NAME;
  const timeAgo = formatTimeAgo(post.createdAt, useCurrentTime(), useDeviceTimeZone());
  return (
    <Card style={tw`gap-2 pt-3`}>
      <View style={tw`min-h-11 flex-row items-center gap-2.5`}>
        <Avatar name={author?.displayName ?? ''} photoUrl={author?.photoUrl} size={36} />
        <View style={tw`flex-1`}>
          <AppText
            variant="label"
            color={author ? 'onSurface' : 'onSurfaceVariant'}
            numberOfLines={1}
          >
            {authorName}
          </AppText>
          <AppText variant="metadata" numberOfLines={1}>
            {joinMetadata(timeAgo, author?.chapter)}
          </AppText>
        </View>
        {onOpenMenu && (
          <View style={tw`-mr-2`}>
            <IconAction
              icon="ellipsis-horizontal"
              label={`Options for the ${kind} by ${authorName}`}
              size={20}
              color="onSurfaceVariant"
              isDisabled={!isOnline}
              onPress={onOpenMenu}
            />
          </View>
        )}
      </View>
      <View style={tw`flex-row items-end gap-3`}>
        <View style={tw`flex-1 items-start gap-2 self-start`}>
          <AppText
            color={status === 'hidden' ? 'onSurfaceVariant' : 'onSurface'}
            style={tw`self-stretch text-[15px]`}
          >
            {body}
          </AppText>
          {status === 'answered' && <Tag label="Answered" icon="checkmark" />}
          {status === 'hidden' && (
            <Tag label="Hidden by staff" icon="eye-off-outline" tone="neutral" />
          )}
        </View>
        {accessory}
      </View>
      {children}
    </Card>
  );
}
