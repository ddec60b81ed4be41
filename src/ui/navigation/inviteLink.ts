import { inviteCodeSchema } from '../../domain/household';

const INVITE_PATH = /\/join\/([A-Za-z0-9-]+)\/?(?:[?#]|$)/i;

export function getInviteLink(inviteCode: string): string {
  return `dosetail://join/${inviteCode}`;
}

/** Returns the normalized code of an invite link, or null for any other URL. */
export function parseInviteLink(url: string): string | null {
  return inviteCodeSchema.safeParse(INVITE_PATH.exec(url)?.[1]).data ?? null;
}
