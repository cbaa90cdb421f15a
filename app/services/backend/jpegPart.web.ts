export async function jpegPart(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
