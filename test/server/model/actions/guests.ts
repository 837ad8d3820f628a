import { sortBy, without } from 'es-toolkit';
import { proveEmail } from '../../../support/guestSteps';
import { openNamedVisit } from '../../../support/shareSteps';
import {
  getVerdict,
  writeStatus,
  type Model,
  type Person,
  type Version,
} from '../model';
import { changeRequests, settleRequests } from '../requestRules';
import type { Action } from '../world';

const findSecondDevice = ({ people }: Model) =>
  people.find(person => person.sameAs);

const openSecondDevice: Action = {
  getWeight: model => (findSecondDevice(model) ? 0 : 6),
  async run({ model, server, studio, actors, pickItem }) {
    const sameAs = pickItem(model.people.filter(person => person.share));
    const name = `${sameAs.name} (tablet)`;
    const guest = await openNamedVisit(
      server.anonymous,
      await studio.admin.get(`/shares/${sameAs.share.id}`),
      name,
    );
    const person = { ...sameAs, id: guest.author.authorId, name, sameAs };
    model.people.push(person);
    actors.set(person, guest);
    return `${name} opens the link`;
  },
};

/** Of the two standing decisions, the later one stays. */
function mergeDecisionLogs({ nowMs }: Model, version: Version, device: Person) {
  const { decisionLogs } = version;
  const previousVerdict = getVerdict(version);
  const logs = sortBy(
    [device, device.sameAs].map(person => decisionLogs.get(person) ?? []),
    [log => (log.at(-1)?.value ? log.at(-1).timeMs : 0)],
  );
  decisionLogs.delete(device);
  decisionLogs.set(
    device.sameAs,
    logs
      .flat()
      .map(write =>
        write.author === device ? { ...write, author: device.sameAs } : write,
      ),
  );
  if (getVerdict(version) !== previousVerdict) {
    writeStatus(version, { value: 'verdict', timeMs: nowMs });
  }
}

const proveAddress: Action = {
  getWeight: ({ isArchived }) => (isArchived ? 0 : 4),
  async run({ model, server, actors, pickItem, getEmail }) {
    const guest =
      findSecondDevice(model)?.sameAs ??
      pickItem(model.people.filter(({ share }) => share));
    if (guest.hasProvenAddress) {
      return;
    }
    await proveEmail(server, actors.get(guest), getEmail(guest));
    const versions = model.assets.flatMap(asset => asset.versions);
    changeRequests(
      model,
      versions,
      guest,
      () => (guest.hasProvenAddress = true),
    );
    return `${guest.name} proves their address`;
  },
};

const mergeSecondDevice: Action = {
  getWeight: model => (findSecondDevice(model) && !model.isArchived ? 3 : 0),
  async run({ model, server, actors, getEmail }) {
    const device = findSecondDevice(model);
    const guest = device.sameAs;
    if (!guest.hasProvenAddress) {
      return;
    }
    await proveEmail(server, actors.get(device), getEmail(guest));
    model.assets
      .flatMap(asset => asset.versions)
      .forEach(version => mergeDecisionLogs(model, version, device));
    settleRequests(model, guest);
    model.people = without(model.people, device);
    device.name = guest.name;
    return `${guest.name} proves their address on the second device`;
  },
};

export const actions = [openSecondDevice, proveAddress, mergeSecondDevice];
