import { Button, Card, Screen, Text } from '@shared/components';
import { router } from 'expo-router';
import { useT } from '../translations';

function TextPage({ page, sections }) {
  const t = useT();
  return (
    <Screen title={t(`${page}.title`)}>
      {sections.map((section) => (
        <Card key={section}>
          <Text role="heading" aria-level={2} variant="heading">
            {t(`${page}.${section}.title`)}
          </Text>
          <Text>{t(`${page}.${section}.text`)}</Text>
        </Card>
      ))}
      <Button variant="text" title={t('contact.title')} onPress={() => router.navigate('/settings/contact')} />
    </Screen>
  );
}

export const DisclaimerScreen = () => (
  <TextPage page="disclaimer" sections={['independent', 'sources', 'prices', 'advice']} />
);

export const PrivacyScreen = () => <TextPage page="privacy" sections={['kept', 'seen', 'device', 'deletion']} />;

export const TermsScreen = () => <TextPage page="terms" sections={['use', 'plans', 'posts', 'moderation']} />;
