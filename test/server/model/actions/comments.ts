import { randomUUID } from 'node:crypto';
import {
  addNotices,
  canReadComment,
  getPresentAuthor,
  isLive,
  isTeam,
  listAdmittedPeople,
  listVisibleVersions,
} from '../model';
import type { Action, World } from '../world';

function pickMentions({ model, random }: World) {
  const mentioned = listAdmittedPeople(model).filter(
    person => !person.share && random() < 0.4,
  );
  return { mentioned, mentionedUserIds: mentioned.map(({ id }) => id) };
}

const postComment: Action = {
  getWeight: () => 3,
  async run(world) {
    const { model, pickItem, sendWrite } = world;
    const author = pickItem(model.people);
    const version = pickItem(listVisibleVersions(model, author));
    if (!version) {
      return;
    }
    const id = randomUUID();
    const audience = isTeam(author)
      ? pickItem(['project', 'team'] as const)
      : 'project';
    const { mentioned = [], mentionedUserIds } = author.share
      ? {}
      : pickMentions(world);
    const body = {
      id,
      text: 'A note',
      versionId: version.id,
      audience,
      mentionedUserIds,
    };
    if (
      await sendWrite(author, `POST /assets/${version.asset.id}/comments`, body)
    ) {
      // A run is shorter than the pause that ends a sitting.
      const previous = model.comments.findLast(
        other =>
          other.version === version &&
          getPresentAuthor(model, other.author) === author,
      );
      const comment = {
        id,
        sittingId: previous?.sittingId ?? id,
        author,
        version,
        audience: author.share ?? audience,
        reactionLog: [],
      };
      model.comments.push(comment);
      for (const isMention of [false, true]) {
        addNotices(
          model,
          {
            author,
            comment,
            versions: [version],
            action: isMention ? 'mention' : 'comment',
            isMailPending: isMention,
          },
          person =>
            canReadComment(person, comment) &&
            mentioned.includes(person) === isMention,
        );
      }
    }
    return `${author.name} comments on v${version.number} of ${version.asset.name}, for the ${audience}`;
  },
};

const editMentions: Action = {
  getWeight: () => 2,
  async run(world) {
    const { model, pickItem, sendWrite } = world;
    const comment = pickItem(
      model.comments.filter(({ author }) => !author.share),
    );
    if (!comment) {
      return;
    }
    const { mentioned, mentionedUserIds } = pickMentions(world);
    const body = { text: `Edited at ${model.nowMs}`, mentionedUserIds };
    if (
      await sendWrite(
        comment.author,
        `PATCH /comments/${comment.id}`,
        body,
        isLive(comment.version),
      )
    ) {
      for (const notice of model.notices.filter(
        entry => entry.comment === comment,
      )) {
        const isMentioned = mentioned.includes(notice.recipient);
        notice.isMailPending = isMentioned && notice.action !== 'mention';
        notice.action = isMentioned ? 'mention' : 'comment';
      }
    }
    return `${comment.author.name} edits a comment to mention [${mentioned.map(({ name }) => name)}]`;
  },
};

export const actions = [postComment, editMentions];
