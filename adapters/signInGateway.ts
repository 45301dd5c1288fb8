import * as Crypto from 'expo-crypto';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { getApiUrl, requestApi } from '@/api/client';
import { getAdapters } from './registry';

const CODE_VERIFIER_KEY = 'conclave.codeVerifier';

/** Both methods resolve to an access token, or to undefined when there is nothing to complete. */
export interface SignInGateway {
  startSignIn(): Promise<string | undefined>;
  /** Completes a sign-in from a URL that opened the app. */
  completeSignIn(url: string): Promise<string | undefined>;
}

export interface AuthBrowser {
  /** Resolves to the URL that the browser was redirected to, or undefined if it was closed. */
  openAuthPage(url: string, redirectUri: string): Promise<string | undefined>;
}

export const deviceAuthBrowser: AuthBrowser = {
  async openAuthPage(url, redirectUri) {
    const result = await WebBrowser.openAuthSessionAsync(url, redirectUri);
    return result.type === 'success' ? result.url : undefined;
  },
};

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: Crypto.CryptoEncoding.BASE64,
  });
  return digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

export function isSignInCallback(url: string): boolean {
  return url.startsWith(Linking.createURL('auth'));
}

export function createOidcSignInGateway(authBrowser: AuthBrowser): SignInGateway {
  const handledUrls = new Set<string>();

  // Android may report the browser as dismissed and deliver the redirect through Linking instead,
  // possibly to a new process, or deliver both. So the verifier is stored, and a URL is used once.
  async function completeSignIn(url: string) {
    if (!isSignInCallback(url) || handledUrls.has(url)) return undefined;
    handledUrls.add(url);
    const { code, error } = Linking.parse(url).queryParams ?? {};

    const { secureStorage } = getAdapters();
    const codeVerifier = await secureStorage.getItem(CODE_VERIFIER_KEY);
    if (!codeVerifier) return undefined;
    await secureStorage.deleteItem(CODE_VERIFIER_KEY);
    if (typeof code !== 'string') throw new Error(`The sign-in callback has error ${error}`);
    return (await requestApi('post', '/auth/session', { body: { code, codeVerifier } }))
      .accessToken;
  }

  async function startSignIn() {
    handledUrls.clear();
    const codeVerifier = Crypto.randomUUID() + Crypto.randomUUID();
    await getAdapters().secureStorage.setItem(CODE_VERIFIER_KEY, codeVerifier);
    const redirectUri = Linking.createURL('auth');
    const codeChallenge = await createCodeChallenge(codeVerifier);
    const query = new URLSearchParams({ redirectUri, codeChallenge });
    const url = await authBrowser.openAuthPage(getApiUrl(`/auth/authorize?${query}`), redirectUri);
    return url === undefined ? undefined : completeSignIn(url);
  }

  return { startSignIn, completeSignIn };
}
