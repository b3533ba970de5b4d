import UploadIcon from '@mui/icons-material/CloudUploadOutlined';
import { Stack, Typography } from '@mui/material';
import { useDropzone, type FileWithPath } from 'react-dropzone';

interface DropAreaProps {
  label: string;
  hint: string;
  multiple?: boolean;
  disabled?: boolean;
  onFiles: (files: FileWithPath[]) => void;
}

/** Takes any file: the server judges it by its content, and names the cause of a refusal. */
export function DropArea({ label, hint, multiple = false, disabled, onFiles }: DropAreaProps) {
  const { getRootProps, getInputProps, isDragActive } = useDropzone({
    multiple,
    disabled,
    onDropAccepted: onFiles,
  });
  return (
    <Stack
      {...getRootProps({ role: 'button' })}
      sx={{
        p: 3,
        gap: 0.5,
        alignItems: 'center',
        textAlign: 'center',
        cursor: 'pointer',
        border: '1px dashed',
        borderRadius: 1.5,
        opacity: disabled ? 0.6 : 1,
        borderColor: isDragActive ? 'primary.main' : 'text.secondary',
        bgcolor: isDragActive ? 'action.selected' : 'background.default',
        '&:hover': { borderColor: 'primary.main' },
      }}
    >
      <input {...getInputProps({ 'aria-label': label })} />
      <UploadIcon color="primary" />
      <Typography variant="subtitle2">{label}</Typography>
      <Typography variant="body2" color="textSecondary">
        {hint}
      </Typography>
    </Stack>
  );
}
