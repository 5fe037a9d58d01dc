import { type ReactElement, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { useMutation } from '@tanstack/react-query';

import {
  askAssistant,
  MAX_QUESTION_LENGTH,
} from '@home-equipment/data/api/assistant';
import type { Property } from '@home-equipment/data/entities/property';
import { newId } from '@home-equipment/data/ids';
import { safetySteps } from '@home-equipment/data/rules/safety';

import AppText from '@app/components/AppText';
import Banner from '@app/components/Banner';
import Button from '@app/components/Button';
import Group from '@app/components/Group';
import Input from '@app/components/Input';
import Page from '@app/components/Page';
import Row from '@app/components/Row';
import { useDevice, useRecords } from '@app/data';
import useConfirm from '@app/hooks/useConfirm';
import useTheme from '@app/hooks/useTheme';
import { COLUMN, METRICS } from '@app/theme';

import Message from './Message';

const PAGE_SIZE = 40;
/** An answer is shown from its start, which holds the urgent steps, with room for its question. */
const ABOVE_THE_ANSWER = 120;
const STARTERS = [
  'What is due?',
  'Which filters do I need?',
  'What is the oldest unit?',
  'How much have I spent this year?',
];

export default function Chat({
  property,
}: {
  property: Property;
}): ReactElement {
  const { id: propertyId } = property;
  const device = useDevice();
  const confirm = useConfirm();
  const { colors } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const [draft, setDraft] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: latestFirst } = useRecords(
    'chatMessage',
    { where: { propertyId }, orderBy: '-createdAt', limit },
    { keepPrevious: true },
  );

  const ask = useMutation({
    networkMode: 'always',
    async mutationFn(question: { text: string; requestId: string }) {
      // The server answers from its own records, so it gets this device's changes first.
      await device.syncNow();
      await device.callApi(askAssistant, { body: { propertyId, ...question } });
      await device.syncNow();
    },
    onSuccess: (_, { text }) =>
      setDraft(typed => (typed.trim() === text ? '' : typed)),
  });
  function send(text: string): void {
    if (!text || ask.isPending) return;
    const isRetry = ask.isError && ask.variables.text === text;
    ask.mutate(isRetry ? ask.variables : { text, requestId: newId() });
  }
  const clear = useMutation({
    networkMode: 'always',
    async mutationFn() {
      if (
        !(await confirm({
          title: 'Clear this chat?',
          confirmLabel: 'Clear chat',
          destructive: true,
        }))
      )
        return;
      const all = await device.list('chatMessage', { where: { propertyId } });
      await device.write(
        all.map(({ id }) => ({ action: 'delete', type: 'chatMessage', id })),
      );
    },
  });

  // Shown while typing, so that it needs no signal.
  const steps = safetySteps(draft);
  const error = ask.error ?? clear.error;
  const footer = (
    <View style={styles.footer}>
      {steps && (
        <Banner
          tone="danger"
          title="Safety first"
          message={steps}
          style={styles.banner}
        />
      )}
      {error && (
        <Banner tone="warning" message={error.message} style={styles.banner} />
      )}
      <View style={styles.composer}>
        <Input
          label="Question"
          placeholder={`Ask about ${property.name}`}
          value={draft}
          onChangeText={setDraft}
          maxLength={MAX_QUESTION_LENGTH}
          enterKeyHint="send"
          onSubmitEditing={() => send(draft.trim())}
          style={[styles.input, { backgroundColor: colors.fill }]}
        />
        <Button
          small
          label="Ask"
          busy={ask.isPending}
          disabled={!draft.trim()}
          onPress={() => send(draft.trim())}
        />
      </View>
      <AppText variant="caption" tone="neutral" centered>
        The assistant is not a licensed technician.
      </AppText>
    </View>
  );

  return (
    <Page
      title="Assistant"
      largeTitle={false}
      scrollRef={scroller}
      loading={!latestFirst}
      footer={footer}
      actions={
        latestFirst?.length
          ? [{ label: 'Clear', onPress: () => clear.mutate() }]
          : []
      }
    >
      {latestFirst?.length === 0 && (
        <Group
          title="Try asking"
          footer={`Answers come from the records and manuals of ${property.name}.`}
        >
          {STARTERS.map(text => (
            <Row
              key={text}
              button
              title={text}
              disabled={ask.isPending}
              onPress={() => send(text)}
            />
          ))}
        </Group>
      )}
      {latestFirst?.length === limit && (
        <Group>
          <Row
            button
            title="Show earlier messages"
            onPress={() => setLimit(limit + PAGE_SIZE)}
          />
        </Group>
      )}
      {[...(latestFirst ?? [])].reverse().map(message => (
        <View
          key={message.id}
          onLayout={
            message === latestFirst?.[0]
              ? ({ nativeEvent: { layout } }) =>
                  scroller.current?.scrollTo({
                    y: Math.max(0, layout.y - ABOVE_THE_ANSWER),
                    animated: false,
                  })
              : undefined
          }
        >
          <Message message={message} />
        </View>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  footer: { ...COLUMN, gap: 6 },
  banner: { marginHorizontal: 0, marginBottom: 0 },
  composer: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  input: {
    flex: 1,
    paddingHorizontal: METRICS.gap,
    borderRadius: METRICS.controlRadius,
  },
});
