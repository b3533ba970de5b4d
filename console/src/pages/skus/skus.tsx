import PicturesIcon from '@mui/icons-material/AddPhotoAlternateOutlined';
import { Button } from '@mui/material';
import { skuInputSchema, type SkuRecord } from '@shelf-audit/core';
import { BooleanInput, DataTable, TextInput } from 'react-admin';
import { Link } from 'react-router-dom';
import { ProtectedPicture } from '../../parts/protectedFiles';
import { CreatePage, EditPage, FieldRow } from '../../parts/RecordForm';
import { RecordList, RecordTable } from '../../parts/RecordList';
import { Tag } from '../../parts/Tag';
import { SkuPictures } from './SkuPictures';

const form = {
  schema: skuInputSchema,
  children: (
    <>
      <FieldRow>
        <TextInput source="code" helperText="A barcode or your own code." />
        <TextInput source="name" />
        <TextInput source="brand" parse={String} />
      </FieldRow>
      <BooleanInput
        source="isOwnBrand"
        label="Own brand"
        helperText="Counts towards your share of shelf."
      />
    </>
  ),
};

function pictureState({ pictures, warnings }: SkuRecord) {
  if (pictures.length === 0) return <Tag tone="warning">No picture</Tag>;
  return (
    <>
      {pictures.length} {warnings.length > 0 && <Tag tone="warning">Shared picture</Tag>}
    </>
  );
}

export const skuPages = {
  recordRepresentation: ({ name, code }: SkuRecord) => (name === code ? name : `${name} (${code})`),
  list: (
    <RecordList
      filters={[<BooleanInput key="noPicture" source="noPicture" label="No picture" alwaysOn />]}
      actions={
        <Button
          component={Link}
          to="/skus/pictures"
          variant="outlined"
          startIcon={<PicturesIcon />}
        >
          Add pictures
        </Button>
      }
    >
      <RecordTable>
        <DataTable.Col<SkuRecord>
          label="Front"
          sx={{ width: 72 }}
          cellSx={() => ({ py: 0.75 })}
          render={({ pictures }) => (
            <ProtectedPicture url={pictures[0]?.url} alt="" sx={{ width: 44, height: 44 }} />
          )}
        />
        <DataTable.Col source="name" />
        <DataTable.Col source="code" />
        <DataTable.Col source="brand" />
        <DataTable.Col<SkuRecord>
          source="isOwnBrand"
          label="Whose"
          render={({ isOwnBrand }) =>
            isOwnBrand ? <Tag tone="primary">Own</Tag> : <Tag>Rival</Tag>
          }
        />
        <DataTable.Col<SkuRecord> label="Pictures" render={pictureState} />
      </RecordTable>
    </RecordList>
  ),
  create: <CreatePage {...form} defaultValues={{ brand: '', isOwnBrand: true }} goTo="edit" />,
  edit: <EditPage {...form} footer={<SkuPictures />} />,
};
