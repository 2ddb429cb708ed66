import { useAdapters } from '../../context/AdaptersContext';

export function useCsvSharing(): (baseName: string, content: string) => Promise<void> {
  const { fileStore, shareSheet } = useAdapters();
  return async (baseName, content) => {
    const file = await fileStore.writeTemporaryFile({
      name: `${baseName}.csv`,
      contentType: 'text/csv',
      content,
      encoding: 'utf8',
    });
    await shareSheet.shareFile(file);
  };
}
