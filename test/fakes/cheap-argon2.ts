import { vi } from 'vitest';

const argon2 = await vi.importActual('@node-rs/argon2');
const LEAST_COSTS = { memoryCost: 8, timeCost: 1 };

export const hash = vi.fn(secret => argon2.hash(secret, LEAST_COSTS));
export const verify = vi.fn(argon2.verify);
