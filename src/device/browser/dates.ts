import type { DateServices } from '../../shared/device/dates';

export const dateServices: DateServices = {};
