import * as Linking from 'expo-linking';
import { useCallback, useEffect, useState } from 'react';
import { getAdapters } from '@/adapters/registry';
import { getErrorMessage } from '@/api/errorMessages';
import { RequestError } from '@/api/requestError';
import { saveCredentials } from '@/store/credentials';

export function useSignIn() {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  const awaitAccessToken = useCallback(async (pendingToken: Promise<string | undefined>) => {
    setIsPending(true);
    try {
      const accessToken = await pendingToken;
      if (accessToken) await saveCredentials(accessToken);
    } catch (error) {
      setErrorMessage(
        error instanceof RequestError
          ? getErrorMessage(error)
          : "Sign-in didn't finish. Please try again.",
      );
    }
    setIsPending(false);
  }, []);

  useEffect(() => {
    function handleUrl(url: string | null) {
      if (url) void awaitAccessToken(getAdapters().signInGateway.completeSignIn(url));
    }
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [awaitAccessToken]);

  function signIn() {
    setErrorMessage(undefined);
    void awaitAccessToken(getAdapters().signInGateway.startSignIn());
  }

  return { signIn, isPending, errorMessage };
}
