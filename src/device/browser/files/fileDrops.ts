import type {
  FileDropHandlers,
  LocalFile,
  PickResult,
} from '../../../shared/device/files';
import {
  readFolderTrees,
  type FolderEntry,
  type TreeEntry,
} from '../../../shared/device/folderTree';
import { registerBlob } from './fileRegistry';

function toTreeEntry(entry: FileSystemEntry): TreeEntry {
  if (entry.isDirectory) {
    return toFolderEntry(entry);
  }
  return {
    name: entry.name,
    importFile: async () =>
      registerBlob(
        await new Promise<File>((resolve, reject) =>
          (entry as FileSystemFileEntry).file(resolve, reject),
        ),
        entry.name,
      ),
  };
}

function toFolderEntry(directory: FileSystemEntry): FolderEntry {
  const reader = (directory as FileSystemDirectoryEntry).createReader();
  // Each call of `readEntries` returns one page.
  const listEntries = async (): Promise<TreeEntry[]> => {
    const page = await new Promise<FileSystemEntry[]>((resolve, reject) =>
      reader.readEntries(resolve, reject),
    );
    return page.length > 0
      ? page.map(toTreeEntry).concat(await listEntries())
      : [];
  };
  return { name: directory.name, listEntries };
}

async function readDroppedItems(
  items: DataTransferItem[],
): Promise<PickResult> {
  const files: LocalFile[] = [];
  const roots: FolderEntry[] = [];
  // The items are readable only until the event handler returns.
  for (const item of items) {
    const [entry, file] = [item.webkitGetAsEntry(), item.getAsFile()];
    if (entry?.isDirectory) {
      roots.push(toFolderEntry(entry));
    } else if (file) {
      files.push(registerBlob(file, file.name));
    }
  }
  return { ...(await readFolderTrees(roots)), files };
}

export function watchFileDrops(
  view: unknown,
  { onDragChange, onDrop }: FileDropHandlers,
): () => void {
  // In react-native-web, a View's ref is its element.
  const element = view as HTMLElement;
  const subscription = new AbortController();
  const addDragListener = (
    type: 'dragover' | 'dragleave' | 'drop',
    listener: (event: DragEvent, transfer: DataTransfer) => void,
  ): void =>
    element.addEventListener(
      type,
      event => {
        if (event.dataTransfer?.types.includes('Files')) {
          event.preventDefault();
          listener(event, event.dataTransfer);
        }
      },
      { signal: subscription.signal },
    );

  addDragListener('dragover', () => onDragChange(true));
  addDragListener('dragleave', event =>
    onDragChange(element.contains(event.relatedTarget as Node | null)),
  );
  addDragListener('drop', (_event, transfer) => {
    onDragChange(false);
    readDroppedItems([...transfer.items]).then(onDrop);
  });
  return () => subscription.abort();
}
