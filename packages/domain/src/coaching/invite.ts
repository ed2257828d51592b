import { userSchema, type User } from '@ironcue/domain/accounts/user';
import { instantSchema } from '@ironcue/domain/fields';
import { because, Refusal } from '@ironcue/domain/problems';
import { z } from 'zod';

/** Without I, L, O, 0 and 1, which are read as one another. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const LENGTH = 6;

/** Bytes from here up would favour the start of the alphabet. */
const FAIR_BYTES = 256 - (256 % ALPHABET.length);

export function makeInviteCode(
  randomBytes: (count: number) => Uint8Array
): string {
  let code = '';

  while (code.length < LENGTH) {
    for (const byte of randomBytes(LENGTH - code.length)) {
      code += byte < FAIR_BYTES ? ALPHABET.charAt(byte % ALPHABET.length) : '';
    }
  }

  return code;
}

export function inviteLink(appAddress: string, code: string): string {
  return `${appAddress.replace(/\/$/, '')}/app/join/${code}`;
}

/** From a server's link or `ironcue://app/join/…`, alone or within a message. */
export function codeInLink(text: string): string | undefined {
  return new RegExp(`/app/join/([${ALPHABET}]{${LENGTH}})\\b`, 'i')
    .exec(text)?.[1]
    ?.toUpperCase();
}

export function requireFreeLifter({
  role,
  trainerId
}: Pick<User, 'role' | 'trainerId'>): void {
  if (trainerId || role === 'trainer') {
    throw new Refusal(trainerId ? 'already_linked' : 'trainer_as_client');
  }
}

/** Case, spaces and dashes don't matter, and a pasted invite gives its code. */
export const inviteCodeSchema = z
  .string()
  .overwrite(
    typed => codeInLink(typed) ?? typed.replace(/[\s-]/g, '').toUpperCase()
  )
  .regex(new RegExp(`^[${ALPHABET}]{${LENGTH}}$`), because('bad_invite'));

export const inviteRequestSchema = z.object({ code: inviteCodeSchema });

export const inviteSchema = z.object({
  code: z.string(),
  trainerId: z.string(),
  expiresAt: instantSchema
});

/** What a lifter sees before accepting. */
export const invitePreviewSchema = inviteSchema.extend({
  trainerName: z.string(),
  trainerUsername: z.string().nullable()
});

export const sharingSchema = userSchema.pick({
  allowLive: true,
  shareHistory: true,
  shareBodyStats: true
});

/** In the order shown to both client and trainer. */
export const SHARING_SWITCHES: (keyof Sharing)[] = [
  'shareHistory',
  'shareBodyStats',
  'allowLive'
];

export type Invite = z.output<typeof inviteSchema>;
export type InvitePreview = z.output<typeof invitePreviewSchema>;
export type Sharing = z.output<typeof sharingSchema>;
