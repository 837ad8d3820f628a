import { mapValues } from 'es-toolkit';

/** Converts `value` if it is an `ApiActor`, or its actors if it is a studio. Methods cannot cross processes. */
export function mapActors(value, convertActor) {
  if (value?.serverUrl) {
    return convertActor(value);
  }
  return value?.admin
    ? mapValues(value, member => mapActors(member, convertActor))
    : value;
}
