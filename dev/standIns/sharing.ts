import type { DocumentPicker, Links, SharedFile, Sharing } from '../../src/platform/sharing';
import { showSystemDialog } from '../phone/systemDialog';
import { getSettings } from '../settings/settingsStore';
import { askForLocationAccess } from './location';

const PLANNER_URL_PATTERN = /^(inroute|om):/;
const FILE_EXCERPT_LENGTH = 2000;

function downloadFile({ name, mimeType, content }: SharedFile): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  anchor.download = name;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}

export const sharing: Sharing = {
  async shareText(text) {
    await showSystemDialog({
      title: 'Share sheet',
      message: 'A phone would share this text.',
      payload: text,
    });
  },
  async shareFile(file) {
    downloadFile(file);
    await showSystemDialog({
      title: 'Share sheet',
      message: `A phone would share ${file.name}. Your browser has downloaded it.`,
      payload: file.content.slice(0, FILE_EXCERPT_LENGTH),
    });
  },
};

export const links: Links = {
  async openUrl(url) {
    if (PLANNER_URL_PATTERN.test(url) && getSettings().planner === 'missing') {
      throw new Error(`No installed app handles ${url}.`);
    }
    void showSystemDialog({ title: 'Open link', message: 'A phone would open this link.', payload: url });
  },
  async openSystemSettings() {
    void askForLocationAccess('System settings');
  },
};

export const documentPicker: DocumentPicker = {
  pickDocument: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null);
      };
      input.click();
    }),
};
