import { onReconnect } from '@shared/api';
import { Button, Dialog, Notice, Text } from '@shared/components';
import { useEffect } from 'react';
import { sendWaitingReports, settleRefused, useOutbox } from './outbox';
import { useT } from './translations';

const RETRY_MS = 30_000;

/** Sends the waiting reports for as long as the app runs, and shows those that the server refuses. */
export function ReportOutbox() {
  const t = useT();
  const entry = useOutbox((outbox) => outbox.refused[0]);

  useEffect(() => {
    sendWaitingReports();
    const timer = setInterval(sendWaitingReports, RETRY_MS);
    const stopListening = onReconnect(sendWaitingReports);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, []);

  if (!entry) return null;
  const keep = () => settleRefused(entry, { keep: true });
  return (
    <Dialog visible title={t('refused')} onClose={keep}>
      <Notice tone="danger" message={entry.reason} />
      <Text selectable>{entry.report.comment}</Text>
      <Button title={t('keep')} onPress={keep} />
      <Button variant="danger" title={t('delete')} onPress={() => settleRefused(entry, { keep: false })} />
    </Dialog>
  );
}
