import type { ApiActor } from '../../dev/apiActor';
import type { Mailbox } from '../../dev/mailbox';
import type { Visit } from '../../domain/schemas/visits';
import { readVisitToken } from '../../server/src/features/access/tokens';
import { deriveCode } from '../../server/src/features/auth/challenges';
import { guestChallenges } from '../../server/src/features/guests/tables';
import type { TestServer } from './testServer';

export async function takeGuestCode(mailbox: Mailbox, email: string) {
  return /^\d{6}$/m.exec((await mailbox.takeMail(email)).text)[0];
}

/** A valid code for the visit, with no mail and no rate limit. */
export async function seedGuestCode(
  { services }: Pick<TestServer, 'services'>,
  visitId: string,
  email: string,
) {
  const expiresAt = new Date(services.clock.now().getTime() + 600_000);
  const [{ id }] = await services.db
    .insert(guestChallenges)
    .values({ visitId, email, expiresAt })
    .returning();
  return deriveCode(services.settings.SECRET, id);
}

export async function proveEmail(
  server: TestServer,
  guest: ApiActor & Visit,
  email: string,
) {
  const visitId = readVisitToken(server.services, guest.visitToken);
  return guest.post<Visit>('/visit/verify', {
    code: await seedGuestCode(server, visitId, email),
  });
}
