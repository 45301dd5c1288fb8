import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { type Challenge, challenges } from '../../db/schema/challenges.ts';
import type { events } from '../../db/schema/events.ts';
import type { sessions } from '../../db/schema/schedule.ts';
import { ApiError } from '../../http/errors.ts';
import { generateScanCode } from '../../utils/codes.ts';

export async function rotateCheckInCode(
  { database }: Context,
  table: typeof events | typeof sessions,
  id: string,
) {
  const code = generateScanCode();
  await database.update(table).set({ checkInCode: code }).where(eq(table.id, id));
  return { code };
}

export function getChallengeCode({ id, kind, qrSecret }: Challenge) {
  if (!qrSecret) throw new ApiError('not_found', `challenge ${id} of kind ${kind} has no code`);
  return { code: qrSecret };
}

export async function rotateChallengeCode({ database }: Context, challenge: Challenge) {
  const qrSecret = challenge.qrSecret && generateScanCode();
  await database.update(challenges).set({ qrSecret }).where(eq(challenges.id, challenge.id));
  return getChallengeCode({ ...challenge, qrSecret });
}
