import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../core/device';

/** Not `Paths.cache`, which the operating system may purge while the user is offline. */
function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export const fileStorage: FileStorage = {
  async readText(path) {
    const file = getDocumentFile(path);
    return file.exists ? file.text() : null;
  },

  async writeText(path, text) {
    const file = getDocumentFile(path);
    createParentDirectory(file);
    file.write(text);
  },

  async moveFile(sourcePath, targetPath) {
    const targetFile = getDocumentFile(targetPath);
    createParentDirectory(targetFile);
    await getDocumentFile(sourcePath).move(targetFile, { overwrite: true });
  },

  async deleteFile(path) {
    const file = getDocumentFile(path);
    if (file.exists) file.delete();
  },

  async listFiles(path) {
    const directory = new Directory(Paths.document, path);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => file.name);
  },
};
