import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, notify } from '@/components/ui';
import { queryClient } from '@/services/cache';
import { pictureQuery } from '@/services/pictures';
import { space } from '@/theme';
import { FullPicture } from './FullPicture';
import { savePicture, type Picture } from './picture';

export function PictureRow({ picture }: { picture: Picture }) {
  const [shown, setShown] = useState(false);
  const name = picture.title.toLowerCase();
  const open = useMutation({
    mutationFn: () => queryClient.fetchQuery(pictureQuery(picture.path)),
    onSuccess: () => setShown(true),
    onError: (error) => notify.failure("The picture didn't open", error),
  });
  const save = useMutation({
    mutationFn: () => savePicture(picture),
    onError: (error) => notify.failure("The picture wasn't saved", error),
  });
  const button = { variant: 'ghost', style: styles.button } as const;
  return (
    <View style={styles.row}>
      <AppText variant="label" style={styles.title}>
        {picture.title}
      </AppText>
      <ActionButton
        label="Open"
        aria-label={`Open ${name}`}
        busy={open.isPending}
        onPress={() => open.mutate()}
        {...button}
      />
      <ActionButton
        label="Save"
        aria-label={`Save ${name}`}
        busy={save.isPending}
        onPress={() => save.mutate()}
        {...button}
      />
      {shown && <FullPicture picture={picture} onClose={() => setShown(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -space.ms },
  title: { flex: 1 },
  button: { paddingHorizontal: space.ms },
});
