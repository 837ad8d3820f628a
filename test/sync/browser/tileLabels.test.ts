import { expect, test } from 'vitest';
import { createTileLabels } from '../../../src/features/browser/tileLabels';
import { i18n } from '../../../src/i18n';

const labels = createTileLabels(i18n.getFixedT(null, 'browser'));

test.each([
  [0, 'Rating of Take 1: No rating'],
  [1, 'Rating of Take 1: 1 star'],
  [4, 'Rating of Take 1: 4 stars'],
])('the label of rating %i has its plural form', (rating, expected) => {
  expect(labels.formatRatingLabel('Take 1', rating)).toBe(expected);
});

test.each(['{{status}}', '$t(tile.removed)', "$& $' $1", 'شعار 🎬.mov'])(
  'the name %s is inserted as text',
  name => {
    expect(labels.formatStatusLabel(name, 'Approved')).toBe(
      `Status of ${name}: Approved`,
    );
  },
);
