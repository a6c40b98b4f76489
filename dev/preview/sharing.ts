import type { Sharing } from '@/services/sharing';

export const sharing: Sharing = {
  async shareText(text) {
    window.prompt('Share sheet', text);
  },
  async shareFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
  },
  copyText: (text) => navigator.clipboard.writeText(text),
  clearCache: async () => undefined,
};
