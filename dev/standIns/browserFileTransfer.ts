import type { PickedFile } from '../../src/services/fileTransfer';
import type { FakeFileTransfer, SharedFile } from '../../test/fakes/fakeFileTransfer';

function downloadFile({ name, mimeType, chunks }: SharedFile): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
}

async function chooseFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** Turns a share into a download, and a pick into the browser's file chooser. */
export function addBrowserFileTransfer(fake: FakeFileTransfer): FakeFileTransfer {
  return {
    ...fake,
    async shareFile(file) {
      await fake.shareFile(file);
      downloadFile(fake.getLastSharedFile()!);
    },
    async pickFile(readFile) {
      fake.setPickedFile(await chooseFile());
      return fake.pickFile(readFile);
    },
  };
}
