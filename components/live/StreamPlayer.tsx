import * as Linking from 'expo-linking';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { getAdapters } from '@/adapters/registry';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/context/ThemeContext';
import { showToast } from '@/utils/toast';

/** `Linking` rather than the in-app browser, so that the call's own app takes the link. */
function openCall(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast('error', "The call can't be opened", 'No app on this phone handles it.'),
  );
}

function PlayerMessage({ title, children }: PropsWithChildren<{ title: string }>) {
  const { tw } = useTheme();
  return (
    <View style={tw`absolute inset-0 items-center justify-center gap-3 bg-brand px-6`}>
      <AppText variant="rowTitle" color="onBrand" aria-live="polite" style={tw`text-center`}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

function ExternalCall({ url }: { url: string }) {
  const { tw } = useTheme();
  useEffect(() => openCall(url), [url]);
  return (
    <PlayerMessage title="This call runs in its own app">
      <AppText variant="metadata" color="onBrandVariant" style={tw`-mt-2 text-center`}>
        Come back here for Q&A and polls.
      </AppText>
      <AppButton
        size="small"
        icon="open-outline"
        label="Open the call"
        onPress={() => openCall(url)}
      />
    </PlayerMessage>
  );
}

interface StreamPlayerProps {
  playback: ApiSchema<'Playback'>;
  /** Must remount this component. */
  onReload(): void;
}

/** Fills its parent with the stream, or with its loading, failed or external state. */
export function StreamPlayer({ playback, onReload }: StreamPlayerProps) {
  const { colors } = useTheme();
  const { StreamView } = getAdapters();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  if (playback.type === 'external') return <ExternalCall url={playback.url} />;
  if (status === 'failed') {
    return (
      <PlayerMessage title="The stream didn't load">
        <AppButton size="small" icon="refresh" label="Try again" onPress={onReload} />
      </PlayerMessage>
    );
  }
  return (
    <>
      <StreamView
        playback={playback}
        onLoad={() => setStatus('ready')}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && (
        <PlayerMessage title="Connecting to the stream">
          <ActivityIndicator aria-label="Loading" color={colors.primaryFixed} />
        </PlayerMessage>
      )}
    </>
  );
}
