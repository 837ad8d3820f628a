import { createStore } from 'zustand/vanilla';
import { MAX_DRAWING_POINTS } from '../../../domain/limits';
import {
  countPoints,
  type DrawingTool,
  type Stroke,
} from '../../../domain/schemas/annotations';
import { MEDIA_COLORS } from '../../shared/theme/palette';

export const PEN_COLORS = [
  { name: 'yellow', value: MEDIA_COLORS.pin },
  { name: 'red', value: '#ff5a52' },
  { name: 'green', value: '#45d483' },
  { name: 'blue', value: '#4da3ff' },
  { name: 'white', value: '#ffffff' },
  { name: 'black', value: '#000000' },
] as const;

interface DrawingState {
  tool: DrawingTool;
  color: string;
  strokes: Stroke[];
  /** The value of `strokes` when the editor was opened. */
  initialStrokes: Stroke[];
  undoStack: Stroke[][];
  redoStack: Stroke[][];
}

/** The strokes being edited, with their history. The tool and colour outlast a drawing. */
export class DrawingEditor {
  readonly store = createStore<DrawingState>(() => ({
    tool: 'pen',
    color: PEN_COLORS[0].value,
    strokes: [],
    initialStrokes: [],
    undoStack: [],
    redoStack: [],
  }));

  loadStrokes(strokes: Stroke[]): void {
    this.store.setState({
      strokes,
      initialStrokes: strokes,
      undoStack: [],
      redoStack: [],
    });
  }

  /** Returns false, and adds nothing, if the drawing would pass MAX_DRAWING_POINTS. */
  addStroke(stroke: Stroke): boolean {
    const strokes = [...this.store.getState().strokes, stroke];
    const isWithinLimit = countPoints(strokes) <= MAX_DRAWING_POINTS;
    if (isWithinLimit) {
      this.commitStrokes(strokes);
    }
    return isWithinLimit;
  }

  clearStrokes(): void {
    this.commitStrokes([]);
  }

  undoChange(): void {
    const { strokes, undoStack, redoStack } = this.store.getState();
    const previousStrokes = undoStack.at(-1);
    if (previousStrokes) {
      this.store.setState({
        strokes: previousStrokes,
        undoStack: undoStack.slice(0, -1),
        redoStack: [...redoStack, strokes],
      });
    }
  }

  redoChange(): void {
    const { redoStack } = this.store.getState();
    const nextStrokes = redoStack.at(-1);
    if (nextStrokes) {
      this.commitStrokes(nextStrokes, redoStack.slice(0, -1));
    }
  }

  private commitStrokes(strokes: Stroke[], redoStack: Stroke[][] = []): void {
    this.store.setState(state => ({
      strokes,
      undoStack: [...state.undoStack, state.strokes],
      redoStack,
    }));
  }
}
