import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import { Button, type ButtonProps } from '@mui/material';
import { fetchFile } from '../api/http';
import { useAction } from '../api/useAction';

const KEEP_MS = 60_000;

type DownloadButtonProps = { url: string; query?: object; fileName: string } & Pick<
  ButtonProps,
  'children' | 'variant' | 'disabled'
>;

/** A plain link cannot carry the access token, so the file is fetched and then saved. */
export function DownloadButton({ url, query, fileName, ...button }: DownloadButtonProps) {
  const download = useAction(
    () => fetchFile(url, query),
    (file) => {
      const href = URL.createObjectURL(file);
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
    },
  );
  return (
    <Button
      {...button}
      startIcon={<DownloadIcon />}
      loading={download.isPending}
      onClick={() => download.mutate()}
    />
  );
}
