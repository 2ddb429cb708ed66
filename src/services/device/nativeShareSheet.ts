import Share, { type ShareOptions } from 'react-native-share';
import type { ShareSheet } from './Adapters';

async function openShareSheet(options: ShareOptions): Promise<'shared' | 'cancelled'> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

export const nativeShareSheet: ShareSheet = {
  shareFile: file => openShareSheet({ url: file.uri, type: file.contentType }),
  shareText: message => openShareSheet({ message }),
};
