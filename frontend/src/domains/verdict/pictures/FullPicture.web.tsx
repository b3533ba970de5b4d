import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyNote, Layer, Page } from '@/components/ui';
import { PhotoFrame } from '../viewer/PhotoFrame';
import { ZoomablePhoto } from '../viewer/ZoomablePhoto';
import type { FullPictureProps } from './picture';

export function FullPicture({ picture, onClose }: FullPictureProps) {
  const [unshowable, setUnshowable] = useState(false);
  return (
    <Layer visible onClose={onClose}>
      <Page
        title={picture.title}
        subtitle={`${picture.width} × ${picture.height}`}
        back={onClose}
        scroll={false}
      >
        {unshowable ? (
          <EmptyNote
            icon="image-outline"
            title="This browser can't show the format"
            hint="Go back and save the file to open it."
          />
        ) : (
          <PhotoFrame path={picture.path} photo={picture} style={styles.fill}>
            {(stage, uri) => (
              <ZoomablePhoto
                stage={stage}
                uri={uri}
                marks={null}
                spotlight={null}
                target={null}
                onUnshowable={() => setUnshowable(true)}
              />
            )}
          </PhotoFrame>
        )}
      </Page>
    </Layer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
