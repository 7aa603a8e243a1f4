import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '../useServices';

/** Undefined for a null key, and until the URL is known. */
export function useMediaUrl(fileKey: string | null): string | undefined {
  const { mediaStore } = useServices();
  return useQuery({
    queryKey: ['mediaUrl', fileKey],
    queryFn: fileKey === null ? skipToken : () => mediaStore.getUrl(fileKey),
    staleTime: Infinity,
  }).data;
}
