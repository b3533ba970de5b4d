import { LIMITS } from '@shelf-audit/core';
import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, View } from 'react-native';
import { ActionButton, AppText, GlyphDisc, Meter, Page, Panel } from '@/components/ui';
import { SaveStatus, type Subject } from '@/domains/camera';
import { space } from '@/theme';
import { useVoiceRecorder } from './useVoiceRecorder';

const clock = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export function VoiceNote({ subject, onSaved }: { subject: Subject; onSaved(): void }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { recording, seconds, toggle, saver } = useVoiceRecorder(subject, onSaved);

  return (
    <Page
      back
      title="Voice note"
      subtitle={subject.title}
      footer={
        <ActionButton
          large
          label={recording ? 'Stop and save' : 'Start recording'}
          icon={recording ? 'stop' : 'mic'}
          variant={recording ? 'danger' : 'filled'}
          disabled={saver.held !== undefined}
          onPress={toggle}
        />
      }
    >
      <Panel>
        <View style={styles.face}>
          <GlyphDisc name="mic" tone={recording ? 'bad' : 'accent'} size={88} />
          <AppText variant="hero" role="timer">
            {clock(seconds)}
          </AppText>
          <AppText variant="small" ink="secondary" aria-live="polite" centered>
            {recording
              ? `Recording. It stops by itself at ${clock(LIMITS.voiceSeconds)}.`
              : `Say what sets this pack apart, such as its size, flavour or a new design. You have ${LIMITS.voiceSeconds} seconds.`}
          </AppText>
        </View>
        <Meter value={seconds} max={LIMITS.voiceSeconds} tone="accent" label="Time used" />
      </Panel>
      <SaveStatus saver={saver} />
    </Page>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', gap: space.ms, paddingVertical: space.lg },
});
