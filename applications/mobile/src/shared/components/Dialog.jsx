import { useIsRtl } from '@shared/settings';
import { useColors } from '@shared/theme';
import { useCommonT } from '@shared/translations';
import { ScrollView } from 'react-native';
import Modal from 'react-native-modal';
import { create } from 'zustand';
import { Button } from './Button';
import { View } from './elements';
import { Text } from './Text';

export function Dialog({ visible, title, onClose, children }) {
  const colors = useColors();
  const rtl = useIsRtl();
  if (!visible) return null;
  return (
    <Modal
      isVisible
      avoidKeyboard
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={120}
      backdropColor={colors.scrim}
      backdropOpacity={0.55}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
    >
      <View dir={rtl ? 'rtl' : 'ltr'} className="max-h-full w-full max-w-sm self-center rounded-3xl bg-card">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-5">
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const useQuestion = create(() => ({ question: null }));

/** Asks `{ title, message, confirmLabel, cancelLabel, destructive }`, and resolves to whether the user agreed. */
export const confirm = (question) =>
  new Promise((resolve) => useQuestion.setState({ question: { ...question, resolve } }));

export function DialogHost() {
  const t = useCommonT();
  const { question } = useQuestion();
  if (!question) return null;
  const answer = (agreed) => () => {
    useQuestion.setState({ question: null });
    question.resolve(agreed);
  };
  return (
    <Dialog visible title={question.title} onClose={answer(false)}>
      {Boolean(question.message) && <Text>{question.message}</Text>}
      <View className="mt-1 flex-row flex-wrap justify-end gap-2">
        <Button variant="text" title={question.cancelLabel ?? t('cancel')} onPress={answer(false)} />
        <Button
          variant={question.destructive ? 'danger' : 'primary'}
          title={question.confirmLabel}
          onPress={answer(true)}
        />
      </View>
    </Dialog>
  );
}
