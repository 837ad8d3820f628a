import { eq } from 'drizzle-orm';
import type { User } from '../../../../domain/schemas/auth';
import { getOnlyRow, type Executor } from '../../platform/database';
import type { Services } from '../../platform/services';
import { buildAvatarUrl } from './avatarKeys';
import { users, type UserRow } from './tables';

export function toUserRecord({ settings }: Services, row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    displayName: row.displayName,
    avatarUrl: buildAvatarUrl(settings, row.avatarId),
    hasPassword: row.passwordHash !== null,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getUserRow(
  executor: Executor,
  userId: string,
): Promise<UserRow> {
  return getOnlyRow(
    await executor.select().from(users).where(eq(users.id, userId)),
  );
}

export async function lockUserRow(
  tx: Executor,
  userId: string,
): Promise<UserRow | undefined> {
  const [row] = await tx
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('update');
  return row;
}

export async function findUserByEmail(
  executor: Executor,
  email: string,
): Promise<UserRow | undefined> {
  const [row] = await executor
    .select()
    .from(users)
    .where(eq(users.email, email));
  return row;
}
