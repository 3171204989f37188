// A browser keeps its working copies in memory.
export async function removePhotoScraps() {}
