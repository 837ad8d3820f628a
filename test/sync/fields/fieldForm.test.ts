import { beforeEach, expect, test } from 'vitest';
import {
  toFormValues,
  toUpdateRequest,
} from '../../../src/features/fields/fieldForm';
import { seedFields } from '../../support/seedFields';
import { setUpStudio, setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer({ environment: { WORKER: 'off' } });
const studio = setUpStudio(server);
let field, formValues;

beforeEach(async () => {
  field = (await seedFields(studio)).camera;
  formValues = toFormValues(field);
});

const updateField = body => studio.admin.patch(`/fields/${field.id}`, body);
const saveForm = () => updateField(toUpdateRequest(field, formValues));

test("saving keeps another admin's renames and removals", async () => {
  const [firstId, secondId, thirdId] = field.optionIds;
  formValues.options[0].label = 'Main';
  await updateField({
    name: 'Unit',
    options: [{ id: secondId, label: 'Second' }],
    keepOrder: true,
    removedOptionIds: [thirdId],
  });
  expect(await saveForm()).toMatchObject({
    name: 'Unit',
    options: ['Main', 'Second'],
    optionIds: [firstId, secondId],
  });
});

test('saving twice adds a new option once', async () => {
  formValues.options.push({ label: 'Crane' });
  const savedField = await saveForm();
  expect(await saveForm()).toEqual(savedField);
});

test("adding an option keeps another admin's order", async () => {
  const [first, second, third] = field.options;
  formValues.options.push({ label: 'Crane' });
  await updateField({ options: [{ id: field.optionIds[2] }] });
  expect((await saveForm()).options).toEqual([third, first, second, 'Crane']);
});

test('saving applies a changed order', async () => {
  formValues.options.reverse();
  expect((await saveForm()).options).toEqual(field.options.toReversed());
});
