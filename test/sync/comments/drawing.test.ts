import { beforeEach, describe, expect, test } from 'vitest';
import { DRAWING_TOOLS } from '../../../domain/schemas/annotations';
import { DrawingEditor } from '../../../src/features/annotations/drawingEditor';
import { buildStrokePath } from '../../../domain/strokePath';
import { ARROW_DRAWING } from '../../support/comments';

const [ARROW] = ARROW_DRAWING.strokes;
const DOT = { ...ARROW, tool: 'pen', points: [[0.5, 0.5]] };

describe('DrawingEditor', () => {
  let editor;
  const getStrokes = () => editor.store.getState().strokes;

  beforeEach(() => {
    editor = new DrawingEditor();
    editor.addStroke(ARROW);
  });

  test('redo restores an undone stroke', () => {
    editor.undoChange();
    editor.redoChange();
    expect(getStrokes()).toEqual([ARROW]);
  });

  test('a new stroke discards the redo history', () => {
    editor.undoChange();
    editor.addStroke(DOT);
    editor.redoChange();
    expect(getStrokes()).toEqual([DOT]);
  });

  test('undo reverts a clear', () => {
    editor.addStroke(DOT);
    editor.clearStrokes();
    editor.undoChange();
    expect(getStrokes()).toEqual([ARROW, DOT]);
  });

  test('a stroke past the point limit is refused', () => {
    expect(
      editor.addStroke({ ...DOT, points: Array(19_999).fill([0, 0]) }),
    ).toBe(false);
    expect(getStrokes()).toEqual([ARROW]);
  });
});

test.each(DRAWING_TOOLS)('the path of the %s scales with the picture', tool => {
  const listCoordinates = scale =>
    buildStrokePath(tool, ARROW.points, {
      width: 320 * scale,
      height: 180 * scale,
    })
      .match(/[\d.]+/g)
      .map(value => Number(value) / scale);
  expect(listCoordinates(3)).toEqual(
    listCoordinates(1).map(value => expect.closeTo(value, 1)),
  );
});
