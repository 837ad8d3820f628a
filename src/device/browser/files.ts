import type { FileServices } from '../../shared/device/files';

export const fileServices: FileServices = {};
