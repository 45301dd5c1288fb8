import * as oidc from 'openid-client';

/** The values that bind a provider callback to the request that started it. */
export interface AuthorizationChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface Identity {
  subject: string;
  verifiedEmail?: string;
  name?: string;
}

export interface IdentityProvider {
  createAuthorizationUrl(checks: AuthorizationChecks): Promise<string>;
  /** Rejects when the provider refused the sign-in or the callback fails a check. */
  resolveIdentity(callbackQuery: URLSearchParams, checks: AuthorizationChecks): Promise<Identity>;
}

interface OidcOptions {
  issuer: string;
  clientId: string;
  clientSecret: string;
  callbackUrl: string;
  discoveryOptions?: oidc.DiscoveryRequestOptions;
}

export function createOidcIdentityProvider(options: OidcOptions): IdentityProvider {
  let configuration: oidc.Configuration | undefined;

  // Discovery is deferred so that a provider outage blocks new sign-ins but not server startup.
  async function getConfiguration(): Promise<oidc.Configuration> {
    configuration ??= await oidc.discovery(
      new URL(options.issuer),
      options.clientId,
      undefined,
      oidc.ClientSecretBasic(options.clientSecret),
      options.discoveryOptions,
    );
    return configuration;
  }

  return {
    async createAuthorizationUrl({ state, nonce, codeVerifier }) {
      return oidc.buildAuthorizationUrl(await getConfiguration(), {
        redirect_uri: options.callbackUrl,
        scope: 'openid email profile',
        // Without it, the provider's cookie signs the previous member back in after a sign-out.
        prompt: 'login',
        state,
        nonce,
        code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      }).href;
    },

    async resolveIdentity(callbackQuery, { state, nonce, codeVerifier }) {
      const client = await getConfiguration();
      const tokens = await oidc.authorizationCodeGrant(
        client,
        new URL(`${options.callbackUrl}?${callbackQuery}`),
        { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: codeVerifier },
      );
      const idTokenClaims = tokens.claims();
      if (!idTokenClaims) throw new Error('The token response has no id_token');
      // A provider may return the email only from the userinfo endpoint.
      const userInfo = client.serverMetadata().userinfo_endpoint
        ? await oidc.fetchUserInfo(client, tokens.access_token, idTokenClaims.sub)
        : undefined;
      const claims = { ...idTokenClaims, ...userInfo } as oidc.UserInfoResponse;
      return {
        subject: idTokenClaims.sub,
        verifiedEmail: claims.email_verified === true ? claims.email : undefined,
        name: claims.name,
      };
    },
  };
}
