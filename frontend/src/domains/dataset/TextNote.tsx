import { endpoints, LIMITS } from '@shelf-audit/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, AppText, Callout, Field, notify, Page } from '@/components/ui';
import { SaveStatus, useCaptureSaver, type Subject } from '@/domains/camera';
import { toFailure } from '@/services/api';
import { useOnline } from '@/services/connectivity';
import { keptFiles } from '@/services/device/keptFiles';
import { pickPicture } from '@/services/device/pickPicture';
import { uploadFile } from '@/services/upload';

/** A character takes up to four bytes. */
const MAX_CHARACTERS = LIMITS.fileBytes.text / 4;

async function readTextFromPicture(): Promise<string | null> {
  const picture = await pickPicture();
  if (!picture) return null;
  try {
    return (await uploadFile(picture.uri, endpoints.readText)).text.trim();
  } finally {
    keptFiles.unstage(picture.uri);
  }
}

function faultIn(note: string): string | undefined {
  if (!note) return 'Type a note, or read one from an image.';
  if (note.length > MAX_CHARACTERS) return `Shorten the note to ${MAX_CHARACTERS} characters.`;
}

export function TextNote({ subject, onSaved }: { subject: Subject; onSaved(): void }) {
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const online = useOnline();
  const note = text.trim();
  const saver = useCaptureSaver({ subject, unsaved: note !== '', onSaved });
  const reading = useMutation({
    mutationFn: readTextFromPicture,
    onSuccess: (found) => found && setText((typed) => `${typed.trim()}\n\n${found}`.trim()),
  });

  function save() {
    setTried(true);
    if (faultIn(note)) return;
    try {
      saver.save({ uri: keptFiles.stage(note), kind: 'text' });
    } catch (error) {
      notify.failure("The note wasn't saved", error);
    }
  }

  return (
    <Page
      back
      title="Text note"
      subtitle={subject.title}
      footer={
        <ActionButton large label="Save note" disabled={saver.held !== undefined} onPress={save} />
      }
    >
      <SaveStatus saver={saver} />
      <Field
        label="Note"
        placeholder="Size, flavour, price, what is new on the pack"
        multiline
        editable={saver.held === undefined}
        value={text}
        onChangeText={setText}
        error={tried ? faultIn(note) : undefined}
        hint={reading.data ? 'Check what was read, and correct it before you save.' : undefined}
        style={styles.note}
      />
      <ActionButton
        label="Read text from an image"
        icon="scan-outline"
        variant="outline"
        busy={reading.isPending}
        disabled={!online || saver.held !== undefined}
        onPress={() => reading.mutate()}
      />
      {!online && (
        <AppText variant="small" ink="secondary" centered>
          Reading an image needs a connection. A typed note is saved on this device.
        </AppText>
      )}
      {reading.data === '' && (
        <Callout
          tone="warn"
          title="No text found"
          text="Try a closer, sharper image, or type the note."
        />
      )}
      {reading.error && (
        <Callout
          tone="bad"
          title="That image wasn't read"
          text={toFailure(reading.error).message}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 180 } });
