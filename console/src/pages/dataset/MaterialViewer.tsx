import PlayIcon from '@mui/icons-material/PlayArrowRounded';
import { Box, Button, ButtonBase, Dialog, DialogActions, Stack, Typography } from '@mui/material';
import type { MaterialRecord } from '@shelf-audit/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchFile } from '../../api/http';
import { ProtectedPicture, useFileSource, useProtectedFile } from '../../parts/protectedFiles';

type Props = { material: MaterialRecord };

function Photo({ material }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ButtonBase
        aria-label="Enlarge the photo"
        onClick={() => setOpen(true)}
        sx={{ width: '100%', height: '100%' }}
      >
        <ProtectedPicture
          url={`${material.url}?size=small`}
          alt=""
          sx={{ width: '100%', height: '100%' }}
        />
      </ButtonBase>
      <Dialog open={open} onClose={() => setOpen(false)} fullWidth maxWidth="lg">
        <ProtectedPicture
          url={`${material.url}?size=large`}
          alt="The captured photo"
          sx={{ height: '78vh' }}
        />
        <DialogActions>
          <Button onClick={() => setOpen(false)}>Close</Button>
        </DialogActions>
      </Dialog>
    </>
  );
}

/** Fetched only when asked for, as a video can be large. */
function Recording({ material: { kind, url } }: Props) {
  const [wanted, setWanted] = useState(false);
  const [unplayable, setUnplayable] = useState(false);
  const { data, error, isFetching } = useProtectedFile(wanted ? url : undefined);
  const ref = useFileSource(data);
  if (error || unplayable)
    return (
      <Typography variant="body2" sx={{ p: 2 }}>
        {error?.message ?? 'This browser cannot play it. Download the worklist’s material instead.'}
      </Typography>
    );
  if (!data)
    return (
      <Button startIcon={<PlayIcon />} loading={isFetching} onClick={() => setWanted(true)}>
        {kind === 'video' ? 'Play video' : 'Play voice note'}
      </Button>
    );
  return (
    <Box
      component={kind === 'video' ? 'video' : 'audio'}
      ref={ref}
      controls
      autoPlay
      onError={() => setUnplayable(true)}
      sx={{ width: '100%', maxHeight: '100%' }}
    />
  );
}

function Note({ material: { url } }: Props) {
  const { data, error } = useQuery({
    queryKey: ['note', url],
    queryFn: async () => (await fetchFile(url)).text(),
    staleTime: 'static',
  });
  return (
    <Typography
      variant="body2"
      tabIndex={0}
      sx={{
        p: 1.5,
        width: '100%',
        height: '100%',
        overflowY: 'auto',
        whiteSpace: 'pre-wrap',
        overflowWrap: 'anywhere',
      }}
    >
      {data ?? error?.message}
    </Typography>
  );
}

const VIEWERS = { photo: Photo, video: Recording, voice: Recording, text: Note };

export function MaterialViewer({ material }: Props) {
  const Viewer = VIEWERS[material.kind];
  return (
    <Stack
      sx={{
        height: 180,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 1,
        overflow: 'hidden',
        bgcolor: 'background.default',
      }}
    >
      <Viewer material={material} />
    </Stack>
  );
}
