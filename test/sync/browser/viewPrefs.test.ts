import { expect, test } from 'vitest';
import {
  DEFAULT_VIEW,
  resolveViewPrefs,
  viewPrefsSchema,
  type ViewPrefs,
} from '../../../src/features/browser/viewPrefs';
import { buildField } from '../../support/browserRecords';

const VIEW_BY_FIELD: ViewPrefs = {
  ...DEFAULT_VIEW,
  sortField: 'field',
  sortDir: 'desc',
  groupBy: 'field',
  fieldOrder: ['field', 'rating', 'status'],
  visibleFields: ['status', 'field'],
};

test('a view keeps a field that exists, in the chosen order', () => {
  expect(resolveViewPrefs(VIEW_BY_FIELD, [buildField('select')])).toMatchObject(
    {
      sortField: 'field',
      sortDir: 'desc',
      groupBy: 'field',
      visibleFields: ['field', 'status'],
    },
  );
});

test('a view recovers from the deletion of its field', () => {
  expect(resolveViewPrefs(VIEW_BY_FIELD, [])).toMatchObject({
    sortField: 'name',
    sortDir: 'asc',
    groupBy: null,
    visibleFields: ['status'],
  });
});

test('a new field is offered but hidden', () => {
  const view = resolveViewPrefs(DEFAULT_VIEW, [buildField('text')]);
  expect(view.fieldOrder).toContain('field');
  expect(view.visibleFields).not.toContain('field');
});

test('one invalid stored choice leaves the others intact', () => {
  expect(viewPrefsSchema.parse({ layout: 'mosaic', thumbSize: 'L' })).toEqual({
    ...DEFAULT_VIEW,
    thumbSize: 'L',
  });
});
