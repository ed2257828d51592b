import { layOut } from '@/features/sharing/picture/layout.utils';
import { paint } from '@/features/sharing/picture/paint';
import type { Picture } from '@/features/sharing/picture/picture.types';
import type { Recap } from '@/features/sharing/recap.utils';
import { useTheme } from '@/theme/theme';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

export function usePicture(recap: Recap): UseQueryResult<Picture> {
  const { palette } = useTheme();

  return useQuery({
    queryKey: ['picture', recap, palette],
    queryFn: () => paint(measure => layOut(recap, palette, measure)),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    retry: false
  });
}
