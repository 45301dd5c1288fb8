import type { Context } from '../../src/context.ts';
import type { Demo } from './events.ts';

export async function seedNetworking(_context: Context, _demo: Demo): Promise<void> {}
