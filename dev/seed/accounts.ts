export const DEV_HOUSEHOLD_ID = 'typical';

export const MEMBER_NAMES = ['Ana', 'Ben', 'Cleo', 'Dev', 'Elif', 'Femi', 'Gus', 'Hana', 'Ivo', 'Jun'];

export function getSeedUserId(householdId: string, memberIndex: number): string {
  return `${householdId}-user-${memberIndex + 1}`;
}

export function getSeedEmail(userId: string): string {
  return `${userId.toLowerCase()}@dosetail.test`;
}
