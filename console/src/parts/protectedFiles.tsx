import NoPictureIcon from '@mui/icons-material/HideImageOutlined';
import { Box, Stack, type SxProps } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { fetchFile } from '../api/http';

/** Media need the access token, which `src` cannot send. A stored file never changes. */
export const useProtectedFile = (url: string | undefined) =>
  useQuery({
    queryKey: ['file', url],
    queryFn: () => fetchFile(url!),
    enabled: url !== undefined,
    staleTime: 'static',
  });

/** A ref that shows the file in an image or a player, and frees it afterwards. */
export const useFileSource = (file: Blob | undefined) =>
  useCallback(
    (element: HTMLImageElement | HTMLMediaElement | null) => {
      if (!element || !file) return;
      const source = URL.createObjectURL(file);
      element.src = source;
      return () => URL.revokeObjectURL(source);
    },
    [file],
  );

export function ProtectedPicture({
  url,
  alt,
  sx,
}: {
  url: string | undefined;
  alt: string;
  sx: SxProps;
}) {
  const { data, isError } = useProtectedFile(url);
  const ref = useFileSource(data);
  return (
    <Stack
      sx={{
        flexShrink: 0,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: 1,
        bgcolor: 'action.hover',
        ...sx,
      }}
    >
      {data && (
        <Box
          component="img"
          ref={ref}
          alt={alt}
          sx={{ width: '100%', height: '100%', objectFit: 'contain' }}
        />
      )}
      {(!url || isError) && (
        <NoPictureIcon
          fontSize="small"
          color="disabled"
          titleAccess={url ? 'The picture could not be loaded' : 'No picture'}
        />
      )}
    </Stack>
  );
}
