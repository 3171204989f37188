export async function shareLink(url) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
  await navigator.share({ url }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
