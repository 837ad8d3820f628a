import { uniq } from 'es-toolkit';
import { expect } from 'vitest';
import {
  canSeeProject,
  getAnswer,
  getRequestState,
  isLive,
  isRequestMet,
  listRequests,
} from '../model';
import type { World } from '../world';

export async function check({ model, studio, actors }: World) {
  const requests = listRequests(model);
  for (const request of requests) {
    const { state } = await studio.admin.get(
      `/approval-requests/${request.id}`,
    );
    expect(state, `request ${request.id}`).toBe(getRequestState(request));
  }
  const waitingRequests = requests.filter(
    request =>
      !model.isArchived && isLive(request.version) && !isRequestMet(request),
  );
  for (const person of model.people.filter(({ share }) => !share)) {
    const { forYou } = await actors.get(person).get('/waiting-approvals');
    const expectedIds = waitingRequests
      .filter(
        request =>
          canSeeProject(model, person) &&
          request.approvers.includes(person) &&
          !getAnswer(request, person),
      )
      .map(({ version }) => version.id);
    expect(
      forYou.map(({ versionId }) => versionId).sort(),
      `what waits for ${person.name}`,
    ).toEqual(uniq(expectedIds).sort());
  }
}
