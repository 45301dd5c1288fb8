import type { SignInGateway } from '@/adapters/signInGateway';
import { PROFILE } from '../fixtures/core';

const YEAR_2100_SECONDS = 4_102_444_800;

/** An unsigned JWT for the fixed user. Only the in-memory API accepts it. */
export const FIXED_ACCESS_TOKEN = [{ alg: 'none' }, { sub: PROFILE.id, exp: YEAR_2100_SECONDS }]
  .map((part) => `${btoa(JSON.stringify(part))}.`)
  .join('');

export const fixedSignInGateway: SignInGateway = {
  startSignIn: async () => FIXED_ACCESS_TOKEN,
  completeSignIn: async () => undefined,
};
