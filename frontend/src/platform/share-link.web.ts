function ignoreCancel(error: Error): void {
  if (error.name !== 'AbortError') throw error;
}

export const shareLink: ((text: string, url: string) => Promise<unknown>) | null =
  'share' in navigator ? (text, url) => navigator.share({ text, url }).catch(ignoreCancel) : null;
