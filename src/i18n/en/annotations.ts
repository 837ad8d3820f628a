export const annotations = {
  title: 'Draw',
  canvas: 'Drawing area',
  toolGroup: 'Tool',
  tools: { pen: 'Pen', arrow: 'Arrow', rectangle: 'Rectangle' },
  colorGroup: 'Colour',
  colors: {
    yellow: 'Yellow',
    red: 'Red',
    green: 'Green',
    blue: 'Blue',
    white: 'White',
    black: 'Black',
  },
  undo: 'Undo',
  redo: 'Redo',
  clear: 'Clear',
  tooManyPoints:
    'A drawing can have up to 20,000 points. Save this one, then start another.',
  discardTitle: 'Discard this drawing?',
  discardMessage: "The strokes that you haven't saved will be lost.",
  keepDrawing: 'Keep drawing',
} as const;
