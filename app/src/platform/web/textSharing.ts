import type { TextSharingService } from '../services';

async function shareText(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    const isDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!isDismissed) {
      throw error;
    }
  }
}

export const textSharing: TextSharingService = {
  copyText: async (text) => navigator.clipboard.writeText(text),
  shareText: 'share' in navigator ? shareText : undefined,
};
