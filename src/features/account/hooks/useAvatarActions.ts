import { useMutation } from '@tanstack/react-query';
import {
  profileSchema,
  type Profile,
} from '../../../../domain/schemas/account';
import { putPicture } from '../../../shared/api/putPicture';
import { getErrorMessage } from '../../../shared/api/requestError';
import { useApi } from '../../../shared/api/viewerContext';
import { useDevice } from '../../../shared/device/device';
import type { LocalFile, PickSource } from '../../../shared/device/files';
import { usePickFiles } from '../../transfers/hooks/usePickFiles';
import { AVATAR_PATH, removeAvatar } from '../api/accountApi';
import { useStoreProfile } from './useProfile';

interface AvatarActions {
  isBusy: boolean;
  errorMessage: string | null;
  pickPhoto: (source: PickSource) => Promise<void>;
  removePhoto: () => void;
}

export function useAvatarActions(profile: Profile | undefined): AvatarActions {
  const api = useApi();
  const device = useDevice();
  const pickFiles = usePickFiles();
  const storeProfile = useStoreProfile();

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (file: LocalFile | null) =>
      file
        ? putPicture(api, device, file, AVATAR_PATH, profileSchema)
        : removeAvatar(api),
    onSuccess: savedProfile => storeProfile(savedProfile),
  });
  // The server keeps its last error; it is news only after an upload from this screen.
  const processingError = isSuccess && profile ? profile.avatarError : null;

  return {
    isBusy: isPending || Boolean(profile?.avatarProcessing),
    errorMessage: error ? getErrorMessage(error) : processingError,
    pickPhoto: async source => {
      const [file] = await pickFiles(source, { imagesOnly: true, limit: 1 });
      if (file) {
        mutate(file);
      }
    },
    removePhoto: () => mutate(null),
  };
}
