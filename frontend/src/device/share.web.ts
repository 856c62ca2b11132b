/** Most desktop browsers have no share sheet, so there the link is copied. */
export async function shareLink({
  title,
  url,
}: {
  title: string;
  url: string;
}): Promise<'shared' | 'copied'> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
  await navigator.share({ title, url }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}
