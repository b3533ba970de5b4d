import { countOf, requiredTasksDone, type Visit } from '@shelf-audit/core';
import { useMutation } from '@tanstack/react-query';
import { format, parseISO } from 'date-fns';
import { useLocalSearchParams } from 'expo-router';
import {
  ActionButton,
  AppText,
  askToConfirm,
  Callout,
  EmptyNote,
  goBack,
  IconAction,
  ListRow,
  notify,
  Page,
  Panel,
  QueryView,
  SectionLabel,
} from '@/components/ui';
import { queueCompletion, useOutbox, withQueuedWork } from '../outbox';
import { useVisit } from './hooks';
import { openAssistant, openCamera } from './links';
import { nextAuditTask } from './progress';
import { AuditTaskCard, DatasetTaskCard } from './TaskCards';
import { TaskTally } from './TaskTally';

function VisitActions({ visit }: { visit: Visit }) {
  const next = nextAuditTask(visit.tasks);
  const ready = requiredTasksDone(visit.tasks);
  const requiredLeft = visit.tasks.filter((task) => task.required && !task.done).length;

  const completion = useMutation({
    mutationFn: () => queueCompletion(visit),
    onSuccess() {
      notify.success('Visit completed', visit.store.name);
      goBack();
    },
    onError: (error) => notify.failure("The visit wasn't completed", error),
  });

  async function complete() {
    const confirmed = await askToConfirm({
      title: 'Complete this visit?',
      message: "Each bay's latest audit goes to review, and can't be changed after that.",
      confirmLabel: 'Complete and submit',
    });
    if (confirmed) completion.mutate();
  }

  return (
    <>
      {next && (
        <ActionButton
          large
          label="Start capture"
          icon="camera"
          onPress={() => openCamera(visit.id, next.planogramId!)}
        />
      )}
      <ActionButton
        label="Complete visit"
        icon="checkmark-done"
        large={!next}
        variant={next ? 'outline' : 'filled'}
        disabled={!ready}
        busy={completion.isPending}
        onPress={() => void complete()}
      />
      {!ready && (
        <AppText variant="caption" ink="secondary" centered>
          Finish {countOf(requiredLeft, 'required task')} to complete the visit.
        </AppText>
      )}
    </>
  );
}

export function VisitScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVisit(id);
  const waiting = useOutbox();
  const visit = query.data && withQueuedWork(query.data, waiting);
  const refusal = waiting.find((item) => item.visitId === id && item.problem?.refused);

  return (
    <Page
      back
      title="Visit"
      subtitle={visit && format(parseISO(visit.date), 'EEEE d MMMM')}
      action={
        visit && (
          <IconAction
            icon="chatbubble-ellipses-outline"
            label="Ask about this visit"
            onPress={() => openAssistant('visit', id)}
          />
        )
      }
      footer={visit && visit.status !== 'completed' && <VisitActions visit={visit} />}
      onRefresh={query.refetch}
    >
      <QueryView query={{ ...query, data: visit }}>
        {(visit) => (
          <>
            <Panel>
              <ListRow
                icon="storefront-outline"
                title={visit.store.name}
                detail={visit.store.chain}
              />
              <TaskTally visit={visit} />
            </Panel>
            {refusal && (
              <Callout
                tone="bad"
                title={`Not accepted: ${refusal.title}`}
                text={`${refusal.problem?.message} It is kept in Settings, under Sync queue.`}
              />
            )}
            <SectionLabel>Tasks</SectionLabel>
            {visit.tasks.length === 0 && (
              <EmptyNote
                icon="list-outline"
                title="No tasks here"
                hint="Complete the visit when you have been to the store."
              />
            )}
            {visit.tasks.map((task) => {
              const TaskCard = task.type === 'audit' ? AuditTaskCard : DatasetTaskCard;
              return (
                <TaskCard key={task.planogramId ?? task.worklistId} visit={visit} task={task} />
              );
            })}
            <ActionButton
              label="Ask about this store"
              icon="chatbubble-ellipses-outline"
              variant="ghost"
              onPress={() => openAssistant('store', visit.storeId)}
            />
          </>
        )}
      </QueryView>
    </Page>
  );
}
