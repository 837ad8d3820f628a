import type { SharingServices } from '../../shared/device/sharing';

export const sharingServices: SharingServices = {};
