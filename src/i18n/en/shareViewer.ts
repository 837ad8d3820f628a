export const shareViewer = {} as const;
