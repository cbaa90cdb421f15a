/** React Native's XMLHttpRequest streams a file that is described this way. Its fetch would refuse it. */
export async function jpegPart(uri: string): Promise<Blob> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}
