import type { Photo } from './photo-tools';

export function deletePhoto({ uri }: Photo): void {
  URL.revokeObjectURL(uri);
}
