import Share from 'react-native-share';
import type { SharingServices } from '../../shared/device/sharing';

export const sharingServices: SharingServices = {
  shareLink: async ({ title, url }) => {
    await Share.open({ title, subject: title, url, failOnCancel: false });
  },
};
