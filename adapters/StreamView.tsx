import Constants from 'expo-constants';
import { useMemo } from 'react';
import { WebView } from 'react-native-webview';
import type { ShouldStartLoadRequest } from 'react-native-webview/lib/WebViewTypes';
import type { ApiSchema } from '@/api/types';

type Playback = ApiSchema<'Playback'>;

export interface StreamViewProps {
  /** Any type but `external`. */
  playback: Playback;
  onLoad(): void;
  onError(): void;
}

const VIDEO_ERROR_MESSAGE = 'videoError';

/** YouTube refuses a player without a Referer (error 153), and asks for the app's id as one. */
function getPlayerPageUrl(): string {
  return `https://${Constants.expoConfig?.ios?.bundleIdentifier ?? 'org.conclave.app'}/`.toLowerCase();
}

function createPlayerHtml({ type, url }: Playback): string {
  const source = url.replace(/[&"<>]/g, (character) => `&#${character.charCodeAt(0)};`);
  const player =
    type === 'video'
      ? `<video src="${source}" controls autoplay playsinline onerror="ReactNativeWebView.postMessage('${VIDEO_ERROR_MESSAGE}')"></video>`
      : `<iframe src="${source}" allow="autoplay; encrypted-media; fullscreen; picture-in-picture" referrerpolicy="strict-origin-when-cross-origin"></iframe>`;
  return `<!doctype html><meta name="viewport" content="width=device-width, initial-scale=1">
    <style>html, body, video, iframe { display: block; width: 100%; height: 100%; margin: 0; border: 0; background: black }</style>
    ${player}`;
}

export function NativeStreamView({ playback, onLoad, onError }: StreamViewProps) {
  const isPage = playback.type === 'page';
  const pageUrl = isPage ? playback.url : getPlayerPageUrl();
  const source = useMemo(
    () => (isPage ? { uri: pageUrl } : { html: createPlayerHtml(playback), baseUrl: pageUrl }),
    [isPage, pageUrl, playback],
  );

  // Android grants the camera to any page once the app holds the permission, so the top frame
  // stays on the origin that the server approved.
  function isNavigationAllowed({ url, isTopFrame }: ShouldStartLoadRequest): boolean {
    if (url.startsWith('about:')) return true;
    // Only iOS reports subframes; Android omits `isTopFrame` or always sets it.
    if (isTopFrame === false) return url.startsWith('https://');
    return isPage ? url.startsWith(`${new URL(pageUrl).origin}/`) : url === pageUrl;
  }

  return (
    <WebView
      source={source}
      // A URL outside this list would bypass the filter and be opened in another app.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={isNavigationAllowed}
      // Otherwise iOS plays full screen, which hides Q&A.
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      mediaCapturePermissionGrantType={isPage ? 'grantIfSameHostElseDeny' : 'deny'}
      scrollEnabled={isPage}
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      onMessage={({ nativeEvent }) => nativeEvent.data === VIDEO_ERROR_MESSAGE && onError()}
    />
  );
}
