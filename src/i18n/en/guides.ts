export const guides = {
  frame: 'Frame',
  off: 'Off',
  cropName: '{{ratio}} frame',
  darken: 'Darken outside the frame',
  safeAreas: 'Safe areas',
  thirds: 'Thirds',
  position: 'Frame position',
  center: 'Centre the frame',
  x: { backward: 'Move the frame left', forward: 'Move the frame right' },
  y: { backward: 'Move the frame up', forward: 'Move the frame down' },
  handle: 'Move the frame',
} as const;
