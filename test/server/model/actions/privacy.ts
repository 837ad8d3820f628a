import { makePrivate } from '../../../support/projectSteps';
import { getMemberId } from '../../../support/teamSteps';
import { canSeeProject, type Model } from '../model';
import type { Action } from '../world';

function getMember({ people }: Model) {
  return people.find(({ role }) => role === 'member');
}

function setChosenMembers(model: Model, chosenMembers: Model['chosenMembers']) {
  const hadAccess = canSeeProject(model, getMember(model));
  model.chosenMembers = chosenMembers;
  if (hadAccess !== canSeeProject(model, getMember(model))) {
    model.loggedActions.push(hadAccess ? 'access_removed' : 'access_granted');
  }
}

const togglePrivacy: Action = {
  getWeight: () => 3,
  async run({ model, studio, projectPath, random }) {
    if (model.chosenMembers) {
      await studio.admin.patch(projectPath, { isPrivate: false });
      model.loggedActions.push('made_open');
      setChosenMembers(model, null);
      return 'The project is opened to all members';
    }
    const isChosen = random() < 0.3;
    await makePrivate(studio, isChosen ? [studio.member] : []);
    model.loggedActions.push('made_private');
    setChosenMembers(model, isChosen ? [getMember(model)] : []);
    return `The project is made private, ${isChosen ? 'with' : 'without'} the member`;
  },
};

const toggleChosenMember: Action = {
  getWeight: ({ chosenMembers }) => (chosenMembers ? 6 : 0),
  async run({ model, studio, projectPath }) {
    const path = `${projectPath}/reviewers/${await getMemberId(studio, studio.member)}`;
    const isRemoval = model.chosenMembers.length > 0;
    await (isRemoval ? studio.admin.delete(path) : studio.admin.put(path, {}));
    setChosenMembers(model, isRemoval ? [] : [getMember(model)]);
    return `The member is ${isRemoval ? 'removed from' : 'added to'} the project`;
  },
};

export const actions = [togglePrivacy, toggleChosenMember];
