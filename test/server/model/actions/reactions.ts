import { canReadComment, listVisibleVersions } from '../model';
import type { Action } from '../world';

// No multiple of a step's duration, so a delayed edit never ties with a prompt one.
const OFFLINE_DELAY_MS = 2050;

const reactToComment: Action = {
  getWeight: model => (model.comments.length > 0 ? 4 : 0),
  async run({ model, pickItem, random, sendWrite }) {
    const author = pickItem(model.people);
    const comment = pickItem(model.comments);
    const reaction = { emoji: pickItem(['👍', '🎉']), active: random() < 0.7 };
    const timeMs = model.nowMs - pickItem([0, OFFLINE_DELAY_MS]);
    const isAllowed =
      canReadComment(author, comment) &&
      listVisibleVersions(model, author).includes(comment.version);
    const body = { reaction, updatedAt: new Date(timeMs).toISOString() };
    if (
      await sendWrite(author, `PATCH /comments/${comment.id}`, body, isAllowed)
    ) {
      comment.reactionLog.push({ author, timeMs, value: reaction });
    }
    return `${author.name} ${reaction.active ? 'adds' : 'removes'} ${reaction.emoji}, dated ${timeMs}`;
  },
};

export const actions = [reactToComment];
