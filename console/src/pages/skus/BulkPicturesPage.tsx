import FolderIcon from '@mui/icons-material/FolderOpenOutlined';
import { Box, Button, Stack } from '@mui/material';
import { Title } from 'react-admin';
import { Link } from 'react-router-dom';
import { Panel } from '../../parts/Panel';
import { PAGE_WIDTH } from '../../shell/theme';
import { PictureUploader } from './PictureUploader';

export const BulkPicturesPage = () => (
  <Box sx={{ maxWidth: PAGE_WIDTH }}>
    <Title title="Add pictures" preferenceKey={false} />
    <Panel
      title="Pictures by file name"
      hint={
        <>
          Name each file after its SKU’s code, as <code>0123.jpg</code> or <code>0123_2.jpg</code>,
          or put it in a folder of that name, as <code>0123/front.jpg</code>. Sending a picture
          twice adds it once.
        </>
      }
    >
      <PictureUploader>
        {(send, busy) => (
          <Stack direction="row" sx={{ justifyContent: 'space-between' }}>
            <Button component="label" variant="outlined" startIcon={<FolderIcon />} disabled={busy}>
              Choose a folder
              <input
                hidden
                type="file"
                {...{ webkitdirectory: '' }}
                onChange={({ target }) => {
                  send([...(target.files ?? [])]);
                  target.value = '';
                }}
              />
            </Button>
            <Button component={Link} to="/skus">
              Back to SKUs
            </Button>
          </Stack>
        )}
      </PictureUploader>
    </Panel>
  </Box>
);
