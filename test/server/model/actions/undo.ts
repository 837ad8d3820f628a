import { randomUUID } from 'node:crypto';
import { dropRightWhile } from 'es-toolkit';
import {
  getDecision,
  isNewest,
  isTeam,
  listVisibleVersions,
  UNDO_WINDOW_MS,
  writeStatus,
  type Person,
  type Version,
} from '../model';
import type { Action } from '../world';
import { toTarget } from './decisions';
import { settleRequests } from '../requestRules';
import { applyStatusEdit } from '../reviewRules';

const editInBulk: Action = {
  getWeight: () => 4,
  async run({ model, projectPath, pickItem, sendWrite }) {
    const author = pickItem(model.people.filter(person => !person.share));
    const versions = listVisibleVersions(model, author).filter(isNewest);
    if (versions.length === 0) {
      return;
    }
    const status = pickItem([
      'approved',
      'rejected',
      ...(isTeam(author) ? ['in_progress'] : []),
    ]);
    const edit = { id: randomUUID(), author, versions, isUndone: false };
    const body = {
      targets: versions.map(toTarget),
      patch: { status },
      undoId: edit.id,
      updatedAt: new Date(model.nowMs),
    };
    if (await sendWrite(author, `POST ${projectPath}/field-edits`, body)) {
      model.edits.push(edit);
      applyStatusEdit(model, versions, {
        value: status,
        author,
        edit,
        timeMs: model.nowMs,
      });
    }
    return `${author.name} sets every asset to ${status}, with Undo`;
  },
};

/** A later write stays on top of an undone one. */
function dropUndoneWrites(version: Version, author: Person, timeMs: number) {
  const dropUndone = log => dropRightWhile(log, ({ edit }) => edit?.isUndone);
  const previous = getDecision(version, author);
  version.statusLog = dropUndone(version.statusLog);
  version.decisionLogs.set(
    author,
    dropUndone(version.decisionLogs.get(author) ?? []),
  );
  if (!isNewest(version) && getDecision(version, author) !== previous) {
    writeStatus(version, { value: 'verdict', timeMs });
  }
}

const undoEdit: Action = {
  getWeight: () => 4,
  async run({ model, projectPath, pickItem, sendWrite }) {
    const edit = pickItem(
      model.edits.filter(({ isUndone }) => !isUndone).slice(-2),
    );
    if (!edit) {
      return;
    }
    if (
      await sendWrite(edit.author, `POST ${projectPath}/field-edits/undo`, {
        undoId: edit.id,
      })
    ) {
      edit.isUndone = true;
      edit.versions.forEach(version =>
        dropUndoneWrites(version, edit.author, model.nowMs),
      );
      model.notices = model.notices.filter(notice => notice.edit !== edit);
      settleRequests(model, edit.author);
    }
    return `${edit.author.name} undoes bulk edit ${model.edits.indexOf(edit) + 1}`;
  },
};

const outwaitUndo: Action = {
  getWeight: () => 2,
  async run({ model }) {
    model.nowMs += UNDO_WINDOW_MS;
    return 'Every offer to undo ends';
  },
};

export const actions = [editInBulk, undoEdit, outwaitUndo];
