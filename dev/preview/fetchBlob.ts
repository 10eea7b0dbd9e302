export async function fetchBlob(uri: string, options?: RequestInit): Promise<Blob> {
  const response = await fetch(uri, options);
  if (!response.ok)
    throw new Error(`Request for "${uri}" failed with ${response.status}: ${await response.text()}`);
  return response.blob();
}
