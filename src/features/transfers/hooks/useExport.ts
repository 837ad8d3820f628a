import { useFileActions, type RequestLink } from '../fileActionsContext';

/** The function shows progress, Cancel and any error, and then saves or shares the file. */
export function useExport(): (requestLink: RequestLink) => void {
  return useFileActions().startExport;
}
