import { expect } from 'vitest';
import type { ApiActor } from '../../../dev/apiActor';
import { createItemClient } from '../../support/itemSteps';
import { createSeededRandom, pickRandomItem } from '../../support/seededRandom';
import { createShare, openNamedVisit } from '../../support/shareSteps';
import { createStudio } from '../../support/studio';
import type { TestServer } from '../../support/testServer';
import { seedStoredAsset } from '../../support/watermarkSteps';
import { appendVersion, canSeeProject, type Model, type Person } from './model';

const ASSET_NAMES = ['Hero.mp4', 'Teaser.mp4'];
const GUEST_NAMES_BY_SHARE = [['Rae Silva', 'Lee Park'], ['Noor Haddad']];

export type World = Awaited<ReturnType<typeof createWorld>>;

export interface Action {
  /** Relative to the other actions. */
  getWeight(model: Model): number;
  /** Changes the server and the model alike. Resolves to a description, or to nothing if it does not apply. */
  run(world: World): Promise<string | undefined>;
}

/** A project with two assets in two shares, of which the second follows their folder, on the server and in a model. It takes over the server's clock. */
export async function createWorld(server: TestServer, seed: number) {
  const model: Model = {
    nowMs: Date.now(),
    isArchived: false,
    chosenMembers: null,
    loggedActions: [],
    people: [],
    assets: [],
    shares: [],
    comments: [],
    edits: [],
    notices: [],
  };
  server.clock.now = () => new Date(model.nowMs);
  const studio = await createStudio(server);
  await studio.admin.patch('/notification-prefs/share_view', { inApp: false });
  const actors = new Map<Person, ApiActor>();
  const addPerson = (person: Person, actor: ApiActor) => {
    model.people.push(person);
    actors.set(person, actor);
  };

  for (const role of ['admin', 'member', 'reviewer'] as const) {
    const { id, session } = studio[role];
    addPerson({ id, role, name: session.user.displayName }, studio[role]);
  }
  for (const name of ASSET_NAMES) {
    const { id, versionId } = await seedStoredAsset(studio, name);
    const asset = {
      id,
      name,
      versions: [],
      deletion: null,
      isInFollowedFolder: true,
    };
    appendVersion(asset, versionId, 'none');
    model.assets.push(asset);
  }
  const itemClient = createItemClient(studio);
  const followedFolder = await itemClient.createFolder('Dailies');
  await itemClient.move(model.assets, followedFolder);
  for (const names of GUEST_NAMES_BY_SHARE) {
    const isFollowing = model.shares.length > 0;
    const record = await createShare(studio, isFollowing ? [] : model.assets, {
      folderId: isFollowing ? followedFolder.id : null,
      uploadFolderId: followedFolder.id,
    });
    const entries = new Map(
      model.assets.map(asset => [asset.versions[0], { isHidden: false }]),
    );
    const folderVersions = isFollowing
      ? new Map(
          [...entries.keys()].map(version => [version, { isExcluded: false }]),
        )
      : undefined;
    const share = { id: record.id, entries, folderVersions };
    model.shares.push(share);
    for (const name of names) {
      const guest = await openNamedVisit(server.anonymous, record, name);
      addPerson(
        { id: guest.author.authorId, role: 'guest', name, share },
        guest,
      );
    }
  }

  const random = createSeededRandom(seed);
  return {
    server,
    studio,
    model,
    actors,
    random,
    followedFolder,
    admin: model.people[0],
    projectPath: `/projects/${studio.project.id}`,
    pickItem: <Item>(items: readonly Item[]) => pickRandomItem(random, items),
    /** A guest's is the address that they will prove. */
    getEmail: ({ id, role, share }: Person): string =>
      share ? `${id}@example.com` : studio[role].email,
    /** Sends a write, and expects it to succeed only if `isAllowed`, in a project that is visible and not archived. Resolves to the reply, or null. */
    async sendWrite(
      person: Person,
      route: string,
      body?: object,
      isAllowed = true,
    ) {
      const [method, path] = route.split(' ');
      const reply = await actors.get(person).send(method, path, body);
      const isAccepted =
        reply.status < 300 && !reply.body.results?.some(({ error }) => error);
      expect(reply.status).toBeLessThan(500);
      expect(
        isAccepted,
        `${person.name}: ${route} returned ${JSON.stringify(reply.body)}`,
      ).toBe(isAllowed && !model.isArchived && canSeeProject(model, person));
      return isAccepted ? reply.body : null;
    },
  };
}
