import type { SharedFile, Sharing } from '@/services/sharing';

async function download({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
}

export const sharing: Sharing = {
  async shareText(text) {
    window.prompt('Share sheet', text);
  },
  shareFile: download,
  openFile: download,
  copyText: (text) => navigator.clipboard.writeText(text),
  clearCache: async () => undefined,
};
