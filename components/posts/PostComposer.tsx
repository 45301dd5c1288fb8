import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { ActivityIndicator, Keyboard, TextInput, View } from 'react-native';
import { getErrorMessage } from '@/api/errorMessages';
import { hasErrorCode } from '@/api/requestError';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { setPostDraft, usePostDraft } from '@/store/postDrafts';
import { countCodePoints, formatCount } from '@/utils/text';

const COUNTER_THRESHOLD = 50;

interface PostComposerProps {
  /** The session or page, under which the draft is stored. */
  parentId: string;
  label: string;
  maxLength: number;
  onSubmit(input: { body: string; idempotencyKey: string }): Promise<unknown>;
}

function getPostErrorMessage(error: unknown): string {
  return hasErrorCode(error, 'list_limit_reached')
    ? "This session can't take more questions. Upvote one instead."
    : getErrorMessage(error);
}

/** A one-line box that grows. The text stays until the server has accepted it. */
export function PostComposer({ parentId, label, maxLength, onSubmit }: PostComposerProps) {
  const { tw, colors, isDark } = useTheme();
  const isOnline = useIsOnline();
  const draft = usePostDraft(parentId);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>();
  const body = draft.text.trim();
  const remainingCount = maxLength - countCodePoints(body);
  const isTooLong = remainingCount < 0;
  const canSend = isOnline && body !== '' && !isTooLong;

  async function sendPost() {
    const idempotencyKey = draft.idempotencyKey ?? randomUUID();
    setPostDraft(parentId, { ...draft, idempotencyKey });
    setError(undefined);
    setIsPending(true);
    try {
      await onSubmit({ body, idempotencyKey });
      setPostDraft(parentId, { text: '' });
      Keyboard.dismiss();
    } catch (sendError) {
      setError(sendError);
    }
    setIsPending(false);
  }

  return (
    <View style={tw`gap-2`}>
      {error !== undefined && <Notice tone="error" message={getPostErrorMessage(error)} />}
      {remainingCount <= COUNTER_THRESHOLD && (
        <AppText variant="metadata" color={isTooLong ? 'error' : undefined} aria-live="polite">
          {formatCount(Math.abs(remainingCount), 'character')} {isTooLong ? 'too many' : 'left'}
        </AppText>
      )}
      <View style={tw`flex-row items-end gap-2`}>
        <TextInput
          multiline
          aria-label={label}
          placeholder={isOnline ? label : 'Connect to post'}
          placeholderTextColor={colors.onSurfaceVariant}
          value={draft.text}
          onChangeText={(text) => setPostDraft(parentId, { text })}
          readOnly={isPending || !isOnline}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            tw.style(
              'max-h-28 min-h-12 flex-1 rounded-3xl border bg-surface px-4 pb-3 pt-3 text-onSurface',
              isTooLong ? 'border-error' : 'border-outline',
            ),
            TEXT_STYLES.input,
          ]}
          numberOfLines={draft.text === '' ? 1 : undefined}
        />
        <Touchable
          label="Send"
          disabled={!canSend || isPending}
          onPress={sendPost}
          style={tw.style(
            'h-12 w-12 items-center justify-center rounded-full',
            canSend ? 'bg-primaryFixed' : 'bg-surfaceVariant',
          )}
        >
          {isPending ? (
            <ActivityIndicator color={colors.onPrimaryFixed} />
          ) : (
            <Icon name="send" color={canSend ? 'onPrimaryFixed' : 'outline'} />
          )}
        </Touchable>
      </View>
    </View>
  );
}
